import { after, before } from 'node:test';

import { launchBrowser, openPreview } from '../../scripts/preview/browser.mjs';
import { startPreviewServer } from '../../scripts/preview/previewServer.mjs';

/**
 * Runs the preview server and Chromium for the calling test file. Returns `openApp(options)`,
 * which opens a new install and resolves to `{ page, errors }`.
 */
export function setUpPreviewBrowser() {
  let server;
  let browser;

  before(async () => {
    server = await startPreviewServer();
    browser = await launchBrowser();
  });

  after(async () => {
    await browser?.close();
    server?.stop();
  });

  return (options) => openPreview(browser, server.url, options);
}

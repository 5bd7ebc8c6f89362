import { chromium } from 'playwright-core';
import which from 'which';

// The first page load waits for Metro to build the bundle.
const PAGE_LOAD_TIMEOUT_MS = 300_000;

export function launchBrowser() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Opens the preview as a new install. `errors` collects console errors and uncaught exceptions. */
export async function openPreview(browser, url, { initScript, ...contextOptions } = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...contextOptions,
  });
  if (initScript) await page.addInitScript(initScript);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(url, { timeout: PAGE_LOAD_TIMEOUT_MS });
  await page.waitForFunction('window.repcallPreview').catch(() => {
    throw new Error(`The preview did not launch: ${errors.join('\n')}`);
  });
  return { page, errors };
}

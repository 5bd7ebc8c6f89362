import { waitForText } from '../sceneSteps.mjs';

export const SCENES = [
  {
    name: 'storage-read-failed',
    run: async (page) => {
      await page.evaluate(() =>
        window.repcallPreview.replaceServices({
          storage: { getAllKeys: () => Promise.reject(new Error('unable to open database file')) },
        }),
      );
      await waitForText(page, 'Couldn’t open your log');
    },
  },
  {
    name: 'storage-newer-format',
    seed: (appStore, { services }) =>
      services.storage.setItem('repcall/value/settings', '{"version":99,"data":{}}'),
    run: (page) => waitForText(page, 'Update Repcall'),
  },
];

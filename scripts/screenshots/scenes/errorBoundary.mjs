import { waitForText } from '../sceneSteps.mjs';

export const SCENES = [
  {
    name: 'error-boundary',
    allowsErrors: true,
    run: async (page) => {
      // The first effect that uses the missing service throws.
      await page.evaluate(() => window.repcallPreview.replaceServices({ appearance: null }));
      await waitForText(page, 'Something went wrong');
    },
  },
];

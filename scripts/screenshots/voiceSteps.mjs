/** Calls a control of the fake recogniser, such as `setPermission`. */
export function controlSpeech(page, controlName, ...args) {
  return page.evaluate(
    ([name, values]) => void window.repcallPreview.services.speech.controls[name](...values),
    [controlName, args],
  );
}

/** Says `transcript` once the microphone is open, and waits until it has closed again. */
export async function say(page, transcript) {
  const isListening = 'repcallPreview.services.speech.controls.isListening()';
  await page.waitForFunction(isListening);
  await controlSpeech(page, 'say', transcript);
  await page.waitForFunction(`!${isListening}`);
}

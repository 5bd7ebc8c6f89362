/** Presses the last visible button or tab with this exact name, or matching this RegExp. */
export async function press(page, name) {
  const options = { name, exact: true };
  const target = page.getByRole('button', options).or(page.getByRole('tab', options));
  await target.filter({ visible: true }).last().click();
}

export async function waitForText(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function scrollDown(page, distance = 5000) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/** Relaunches on a storage that answers only the read of the recent workouts. */
export function suspendHistoryLoad(page) {
  return page.evaluate(() => {
    const { storage } = window.repcallPreview.services;
    let readCount = 0;
    const multiGet = (keys) => (readCount++ === 0 ? storage.multiGet(keys) : new Promise(() => {}));
    return window.repcallPreview.replaceServices({ storage: { ...storage, multiGet } });
  });
}

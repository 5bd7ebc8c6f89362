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

// PLACEHOLDER
export function createBrowserFiles() {
  return {};
}

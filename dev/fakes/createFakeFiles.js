// PLACEHOLDER
export function createFakeFiles() {
  return {};
}

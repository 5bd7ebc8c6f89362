// PLACEHOLDER
export function createFiles() {
  return {};
}

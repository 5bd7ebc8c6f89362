// PLACEHOLDER
export function ImportScreen() {
  return null;
}

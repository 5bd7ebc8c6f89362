// PLACEHOLDER
export function ProgressScreen() {
  return null;
}

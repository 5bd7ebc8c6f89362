// PLACEHOLDER
export function MicButton() {
  return null;
}

// PLACEHOLDER
export function HandsFreeScreen() {
  return null;
}

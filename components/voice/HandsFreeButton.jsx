// PLACEHOLDER
export function HandsFreeButton() {
  return null;
}

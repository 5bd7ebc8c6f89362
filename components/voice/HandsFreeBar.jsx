// PLACEHOLDER
export function HandsFreeBar() {
  return null;
}

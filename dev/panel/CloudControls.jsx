// PLACEHOLDER
export function CloudControls() {
  return null;
}

// PLACEHOLDER
export function LockedRow() {
  return null;
}

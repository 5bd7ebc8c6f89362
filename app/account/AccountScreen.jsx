// PLACEHOLDER
export function AccountScreen() {
  return null;
}

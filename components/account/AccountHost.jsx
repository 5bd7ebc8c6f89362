// PLACEHOLDER
export function AccountHost() {
  return null;
}

// PLACEHOLDER
export function PaywallScreen() {
  return null;
}

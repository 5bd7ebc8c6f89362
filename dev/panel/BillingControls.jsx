// PLACEHOLDER
export function BillingControls() {
  return null;
}

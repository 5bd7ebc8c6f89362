// PLACEHOLDER
export function createPremiumSlice() {
  return {};
}

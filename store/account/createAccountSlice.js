// PLACEHOLDER
export function createAccountSlice() {
  return {};
}

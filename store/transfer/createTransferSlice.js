// PLACEHOLDER
export function createTransferSlice() {
  return {};
}

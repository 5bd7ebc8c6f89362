// PLACEHOLDER
export function createHistorySlice() {
  return {};
}

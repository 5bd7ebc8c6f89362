// PLACEHOLDER
export function createSyncSlice() {
  return {};
}

// PLACEHOLDER
export function createVoiceSlice() {
  return {};
}

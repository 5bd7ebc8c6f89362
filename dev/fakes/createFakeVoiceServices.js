// PLACEHOLDER
export function createFakeVoiceServices() {
  return {};
}

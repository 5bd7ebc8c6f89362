// PLACEHOLDER
export function createVoiceServices() {
  return {};
}

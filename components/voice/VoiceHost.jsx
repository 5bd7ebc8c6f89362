// PLACEHOLDER
export function VoiceHost() {
  return null;
}

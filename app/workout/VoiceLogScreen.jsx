// PLACEHOLDER
export function VoiceLogScreen() {
  return null;
}

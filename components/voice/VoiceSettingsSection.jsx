// PLACEHOLDER
export function VoiceSettingsSection() {
  return null;
}

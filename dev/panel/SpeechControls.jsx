// PLACEHOLDER
export function SpeechControls() {
  return null;
}

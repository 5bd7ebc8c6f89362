function toPermission({ granted, canAskAgain, restricted }) {
  if (granted) return 'granted';
  if (restricted) return 'restricted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Returns 'granted', 'askable', 'denied' or 'restricted' (Screen Time or device management). */
export async function getSpeechPermission(recognitionModule) {
  const microphone = await recognitionModule.getMicrophonePermissionsAsync();
  if (!microphone.granted) return toPermission(microphone);
  return toPermission(await recognitionModule.getSpeechRecognizerPermissionsAsync());
}

/** Asks separately, because the combined request skips the microphone if speech is refused. */
export async function requestSpeechPermission(recognitionModule) {
  const microphone = await recognitionModule.requestMicrophonePermissionsAsync();
  if (!microphone.granted) return toPermission(microphone);
  return toPermission(await recognitionModule.requestSpeechRecognizerPermissionsAsync());
}

/** Simulates the microphone permission. Like a new install, it starts as not yet asked for. */
export function createFakePermissions() {
  let permission = 'askable';
  let promptAnswer = 'granted';

  const getResponse = async () => ({
    granted: permission === 'granted',
    canAskAgain: permission === 'askable' || permission === 'granted',
    restricted: permission === 'restricted',
  });

  function showPrompt() {
    if (permission === 'askable') permission = promptAnswer;
    return getResponse();
  }

  return {
    nativeMethods: {
      getMicrophonePermissionsAsync: getResponse,
      getSpeechRecognizerPermissionsAsync: getResponse,
      requestMicrophonePermissionsAsync: showPrompt,
      requestSpeechRecognizerPermissionsAsync: showPrompt,
    },
    isGranted: () => permission === 'granted',
    /** Takes 'granted', 'askable', 'denied' or 'restricted'. */
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    /** Sets the permission that the next system prompt results in. */
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}

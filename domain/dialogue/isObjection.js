const OPENING_PATTERN = /^(no|nope|not|wait|stop|hold on|hang on)\b/i;
const PHRASE_PATTERN = /\b(cancel|undo|wrong|not right|not what|don.?t save|do not save)\b/i;

/** Whether `transcript`, which need not be a command, withholds consent to the pending set. */
export function isObjection(transcript) {
  return OPENING_PATTERN.test(transcript) || PHRASE_PATTERN.test(transcript);
}

/** These warnings mean that the recogniser's text is probably not what the lifter said. */
const MISHEARING_CODES = ['outOfRange', 'repsMissing', 'fuzzyExercise', 'unknownWords'];

function isUnderstood({ result }) {
  return result.type !== 'rejected' || result.reason !== 'unrecognized';
}

function isValid(alternative) {
  const { warnings = [] } = alternative.result;
  return isUnderstood(alternative) && !warnings.some(({ code }) => MISHEARING_CODES.includes(code));
}

/**
 * Returns `{ transcript, result }` for the first of the recogniser's `transcripts` that parses and
 * validates; failing that, for the first that parses; failing that, for the first.
 *
 * An unknown exercise counts as valid, so that a later alternative cannot replace it with another.
 */
export function parseAlternatives(parseTranscript, transcripts, context) {
  const alternatives = [];
  for (const transcript of transcripts.length > 0 ? transcripts : ['']) {
    const alternative = { transcript, result: parseTranscript(transcript, context) };
    if (isValid(alternative)) return alternative;
    alternatives.push(alternative);
  }
  return alternatives.find(isUnderstood) ?? alternatives[0];
}

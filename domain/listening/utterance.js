// iOS 18 can restart its transcript after a pause without marking the old one as final.
const UNMARKED_SEGMENT_PAUSE_MS = 1000;

export function createUtterance(now) {
  return { prefix: '', segment: [], isSegmentFinal: false, startedAt: now, changedAt: now };
}

/** Returns the recogniser's alternatives for the whole utterance, best first. */
export function getTranscripts({ prefix, segment }) {
  return segment.map((alternative) => `${prefix} ${alternative}`.trim());
}

/** Returns `{ transcripts, segmentTranscripts }`; the latter covers what followed the last pause. */
export function getRecognizedText(utterance) {
  return { transcripts: getTranscripts(utterance), segmentTranscripts: utterance.segment };
}

function splitWords(text) {
  return text.toLowerCase().split(/\s+/);
}

function startsWithText(text, prefix) {
  return text.toLowerCase().startsWith(prefix.toLowerCase());
}

function isNewSegment(utterance, text, now) {
  const [segmentText] = utterance.segment;
  if (!segmentText || startsWithText(text, segmentText)) return false;
  if (utterance.isSegmentFinal) return true;

  const words = splitWords(text);
  return (
    now - utterance.changedAt >= UNMARKED_SEGMENT_PAUSE_MS &&
    /[a-z]/i.test(segmentText) &&
    !splitWords(segmentText).some((word) => words.includes(word))
  );
}

/**
 * Merges a recognition result into `utterance`. A result either revises the current segment
 * (cumulative transcripts) or begins the next one (segmented transcripts).
 */
export function addResult(utterance, { transcripts, isFinal }, now) {
  const [previousText = ''] = getTranscripts(utterance);
  const prefix = isNewSegment(utterance, transcripts[0], now) ? previousText : utterance.prefix;
  const merged = {
    ...utterance,
    prefix: startsWithText(transcripts[0], prefix) ? '' : prefix,
    segment: transcripts,
    isSegmentFinal: isFinal,
  };
  return getTranscripts(merged)[0] === previousText ? merged : { ...merged, changedAt: now };
}

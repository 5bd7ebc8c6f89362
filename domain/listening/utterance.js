// iOS 18 can restart its transcript after a pause without marking the old one as final.
const UNMARKED_SEGMENT_PAUSE_MS = 1000;

/** `closedSegments` are the texts before the last pause; `openSegment` has the alternatives since. */
export function createUtterance(now) {
  return {
    closedSegments: [],
    openSegment: [],
    isSegmentFinal: false,
    startedAt: now,
    changedAt: now,
  };
}

/** Returns the recogniser's alternatives for the whole utterance, best first. */
export function getTranscripts({ closedSegments, openSegment }) {
  return openSegment.map((alternative) => [...closedSegments, alternative].join(' '));
}

export function getRecognizedText(utterance) {
  const { closedSegments, openSegment } = utterance;
  return { transcripts: getTranscripts(utterance), closedSegments, openSegment };
}

function splitWords(text) {
  return text.toLowerCase().split(/\s+/);
}

function startsWithText(text, prefix) {
  return text.toLowerCase().startsWith(prefix.toLowerCase());
}

function isNewSegment(utterance, text, now) {
  const [segmentText] = utterance.openSegment;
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
  const closedSegments = isNewSegment(utterance, transcripts[0], now)
    ? [...utterance.closedSegments, utterance.openSegment[0]]
    : utterance.closedSegments;
  const merged = {
    ...utterance,
    closedSegments: startsWithText(transcripts[0], closedSegments.join(' ')) ? [] : closedSegments,
    openSegment: transcripts,
    isSegmentFinal: isFinal,
  };
  return getTranscripts(merged)[0] === previousText ? merged : { ...merged, changedAt: now };
}

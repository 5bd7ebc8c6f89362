import {
  countNumbers,
  findNext,
  hasType,
  isNumber,
  MAX_EFFORT_RATING,
  skipTokens,
} from '../tokens';
import {
  COMMENT_VERBS,
  RECORD_WORDS,
  SCHEDULE_PREFIXES,
  SCHEDULE_SUFFIXES,
} from '../vocabulary/grammarPhrases';

const MAX_TEMPO_SECONDS = 6;
const MAX_SCHEDULE_NUMBER = 12;
const LABEL_TYPES = ['reps', 'sets', 'set', 'lb', 'kg'];
const RATING_GAP_TYPES = ['filler', 'common', 'of', 'at', 'repeat'];

/** Returns the index after the number at `index`, or after the range that it starts ("8 or 9"). */
function skipRange(tokens, index) {
  const isRange = hasType(tokens[index + 1], ['to', 'or']) && isNumber(tokens[index + 2]);
  return index + (isRange ? 3 : 1);
}

// Each rule takes the index of a token and returns the index after the remark that starts there,
// or null if none does.

/** "90 seconds", "2 miles" and "1 to 2 minutes". */
function skipMeasurement(tokens, index) {
  if (!isNumber(tokens[index])) return null;
  const unitIndex = skipRange(tokens, index);
  return hasType(tokens[unitIndex], ['otherUnit', 'distance', 'percent']) ? unitIndex + 1 : null;
}

/** "3 left in reserve", "two more sets to go", "2 RIR" and "90s rest". */
function skipTrailingRating(tokens, index) {
  const token = tokens[index];
  if (!isNumber(token) && !hasType(token, ['repeat', 'oneMoreRep'])) return null;
  // In "225 for 5 RPE 8" and "30 for 10 left arm", the number belongs to the set.
  if (hasType(tokens[index - 1], ['for', 'by', 'of'])) return null;

  const markerIndex = skipTokens(tokens, skipRange(tokens, index), ['more', 'reps', 'sets', 'set']);
  const marker = tokens[markerIndex];
  const next = findNext(tokens, markerIndex, RATING_GAP_TYPES);
  if (marker?.type === 'rest') return token.isPlural && !isNumber(next) ? markerIndex + 1 : null;
  if (token.value > MAX_EFFORT_RATING) return null;

  const isRemaining = marker?.type === 'remaining' && tokens[markerIndex + 1]?.type !== 'name';
  const hasOwnRating = isNumber(next) && next.value <= MAX_EFFORT_RATING;
  const isRating = marker?.type === 'effort' && markerIndex === index + 1 && !hasOwnRating;
  return isRemaining || isRating ? markerIndex + 1 : null;
}

/** "RPE 8", "felt like an 8 or 9", "could have done two more" and "rest 90". */
function skipLeadingRating(tokens, index) {
  if (!hasType(tokens[index], ['effort', 'estimate', 'rest'])) return null;
  const isRest = tokens[index].type === 'rest';
  const numberIndex = skipTokens(
    tokens,
    index + 1,
    isRest ? ['filler', 'for', 'of'] : RATING_GAP_TYPES,
  );
  const next = tokens[numberIndex + 1];
  if (!isNumber(tokens[numberIndex])) {
    return tokens[numberIndex]?.type === 'oneMoreRep' ? numberIndex + 1 : numberIndex;
  }
  const startsSet =
    hasType(next, ['for', 'by', 'at', 'lb', 'kg', 'sets']) &&
    (isRest || tokens[numberIndex].value > MAX_EFFORT_RATING);
  if (startsSet) return index + 1;
  return skipTokens(tokens, skipRange(tokens, numberIndex), ['more', 'reps', 'otherUnit']);
}

/** "On rep 7". */
function skipRepOrdinal(tokens, index) {
  const isOrdinal = tokens[index].text === 'rep' && isNumber(tokens[index + 1]);
  return isOrdinal && hasType(tokens[index - 1], ['on', 'at']) ? index + 2 : null;
}

/** "The last two were slow", "2 more than last week" and "a 5 kg PR", after a set. */
function skipComment(tokens, index) {
  if (!isNumber(tokens[index]) || hasType(tokens[index - 1], ['for', 'by', 'of'])) return null;

  const endIndex = skipTokens(tokens, index + 1, ['more', 'less', 'reps', 'lb', 'kg']);
  const next = tokens[endIndex];
  const isPartOfSet =
    tokens[index - 1]?.type === 'setMarker' &&
    COMMENT_VERBS.has(next?.text) &&
    !isNumber(tokens[endIndex + 1]);
  const isComparison =
    next?.text === 'than' ||
    next?.type === 'bodyweight' ||
    (next?.text === 'from' && hasType(tokens[index - 1], ['increase', 'decrease']));
  const isRecordMargin = RECORD_WORDS.has(next?.text) && tokens[index - 1]?.text === 'a';
  if (!isPartOfSet && !isComparison && !isRecordMargin) return null;
  return countNumbers(tokens.slice(0, index)) >= 2 ? endIndex : null;
}

/** "Week 3 day 2" and "6 pm". */
function skipSchedule(tokens, index) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (SCHEDULE_PREFIXES.has(token.text)) {
    const hasRole = hasType(tokens[index + 2], [...LABEL_TYPES, 'for', 'by', 'at']);
    return next?.value <= MAX_SCHEDULE_NUMBER && !hasRole ? index + 2 : null;
  }
  return token.value <= MAX_SCHEDULE_NUMBER &&
    SCHEDULE_SUFFIXES.has(next?.text) &&
    countNumbers(tokens) > 2
    ? index + 2
    : null;
}

/** The word after "hey" names whoever is addressed. */
function skipGreeting(tokens, index) {
  return tokens[index].text === 'hey' && tokens[index + 1]?.type === 'unknown' ? index + 2 : null;
}

/** "Tempo 3 1 1". */
function skipTempo(tokens, index) {
  if (tokens[index].text !== 'tempo') return null;
  let endIndex = index + 1;
  while (tokens[endIndex]?.value <= MAX_TEMPO_SECONDS || tokens[endIndex]?.type === 'to') {
    endIndex += 1;
  }
  return endIndex - index > 3 ? endIndex : null;
}

/** "Next time I'll try 235" and "are you using this bench", up to the end of the clause. */
function skipAside(tokens, index) {
  if (!hasType(tokens[index], ['aside', 'negation'])) return null;
  // Without punctuation, "didn't sleep well bench 225 for 5" resumes at the name.
  const resumesSet = (next) =>
    tokens[index].type === 'negation' && next > index + 2 && tokens[next].type === 'name';
  let endIndex = index + 1;
  while (
    endIndex < tokens.length &&
    !hasType(tokens[endIndex], ['comma', 'then', 'correction']) &&
    !resumesSet(endIndex)
  ) {
    endIndex += 1;
  }
  return endIndex;
}

/** "Not 8", "instead of 225 pounds" and "not bench". */
function skipNegatedValue(tokens, index) {
  if (tokens[index].type !== 'not') return null;
  const valueIndex = skipTokens(tokens, index + 1, ['filler']);
  if (isNumber(tokens[valueIndex])) return skipTokens(tokens, valueIndex + 1, LABEL_TYPES);
  const endIndex = skipTokens(tokens, valueIndex, ['name', 'warmup', 'lb', 'kg']);
  return endIndex > valueIndex ? endIndex : null;
}

const REMARK_RULES = [
  skipMeasurement,
  skipTrailingRating,
  skipLeadingRating,
  skipRepOrdinal,
  skipComment,
  skipSchedule,
  skipGreeting,
  skipTempo,
  skipAside,
  skipNegatedValue,
];

function findRemarkEnd(tokens, index) {
  for (const skipRemark of REMARK_RULES) {
    const endIndex = skipRemark(tokens, index);
    if (endIndex !== null) return endIndex;
  }
  return null;
}

/** Replaces each remark with one `remark` token, which keeps the replaced `tokens`. */
export function removeRemarks(tokens) {
  const result = [];
  for (let index = 0; index < tokens.length;) {
    const endIndex = findRemarkEnd(tokens, index);
    result.push(
      endIndex === null
        ? tokens[index]
        : { type: 'remark', text: '', tokens: tokens.slice(index, endIndex) },
    );
    index = endIndex ?? index + 1;
  }
  return result;
}

/** Returns the remarks among `tokens` that contain a token of `type`. */
export function findRemarks(tokens, type) {
  return tokens.filter(
    (token) => token.type === 'remark' && token.tokens.some((part) => part.type === type),
  );
}

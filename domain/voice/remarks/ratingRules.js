import {
  findNext,
  followsWholeSet,
  hasType,
  isNumber,
  MAX_EFFORT_RATING,
  skipTokens,
} from '../tokens';
import { ARTICLES, OUTCOME_WORDS, RATING_PREFIXES } from '../vocabulary/remarkWords';

const MAX_TEMPO_SECONDS = 6;
const TEMPO_CODE = /^[0-6]{4}$/;
const RATING_GAP_TYPES = ['filler', 'common', 'of', 'at', 'repeat'];
const SET_CONTINUATION_TYPES = ['for', 'by', 'at', 'lb', 'kg', 'sets'];

/** Returns the index after the number at `index`, or after the range that it starts ("8 or 9"). */
function skipRange(tokens, index) {
  const isRange = hasType(tokens[index + 1], ['to', 'or']) && isNumber(tokens[index + 2]);
  return index + (isRange ? 3 : 1);
}

/** Returns the index after the scale at `index`, which is the 10 of "8/10" and "8 out of 10". */
function skipScale(tokens, index) {
  const scaleIndex = tokens[index]?.text === 'out of' ? index + 1 : index;
  const isScale =
    tokens[scaleIndex]?.value === MAX_EFFORT_RATING &&
    !hasType(tokens[scaleIndex + 1], [...SET_CONTINUATION_TYPES, 'reps']);
  return isScale ? scaleIndex + 1 : index;
}

/** "90 seconds", "2 miles" and "1 to 2 minutes". */
function skipMeasurement(tokens, index) {
  if (!isNumber(tokens[index])) return null;
  const unitIndex = skipRange(tokens, index);
  return hasType(tokens[unitIndex], ['otherUnit', 'distance', 'percent']) ? unitIndex + 1 : null;
}

/** "3 left in reserve", "two more sets to go", "2 RIR", "90s rest" and "2:00 rest". */
function skipTrailingRating(tokens, index) {
  const token = tokens[index];
  if (!isNumber(token) && !hasType(token, ['repeat', 'oneMoreRep'])) return null;
  // In "225 for 5 RPE 8" and "30 for 10 left arm", the number belongs to the set.
  if (hasType(tokens[index - 1], ['for', 'by', 'of'])) return null;

  const markerIndex = skipTokens(tokens, skipRange(tokens, index), ['more', 'reps', 'sets', 'set']);
  const marker = tokens[markerIndex];
  const next = findNext(tokens, markerIndex, RATING_GAP_TYPES);
  if (marker?.type === 'rest') {
    const isDuration = token.isPlural || token.text.includes(':');
    return isDuration && !isNumber(next) ? markerIndex + 1 : null;
  }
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
    hasType(next, SET_CONTINUATION_TYPES) &&
    (isRest || tokens[numberIndex].value > MAX_EFFORT_RATING);
  if (startsSet) return index + 1;
  const endIndex = skipTokens(tokens, skipRange(tokens, numberIndex), [
    'more',
    'reps',
    'otherUnit',
  ]);
  return isRest ? endIndex : skipScale(tokens, endIndex);
}

/** "That was 8 out of 10", but not "got 8 out of 10". */
function skipScore(tokens, index) {
  if (!isNumber(tokens[index]) || tokens[index + 1]?.text !== 'out of') return null;
  const endIndex = skipScale(tokens, index + 1);
  const isScore = followsWholeSet(tokens, index) || !OUTCOME_WORDS.has(tokens[index - 1]?.text);
  return endIndex > index + 1 && isScore ? endIndex : null;
}

/** "It was an 8" and "about a 9", after a set. */
function skipUnlabelledRating(tokens, index) {
  if (!RATING_PREFIXES.has(tokens[index].text) || !ARTICLES.has(tokens[index + 1]?.text))
    return null;
  const isRating =
    tokens[index + 2]?.value <= MAX_EFFORT_RATING &&
    !tokens[index + 2].role &&
    !hasType(tokens[index + 3], [...SET_CONTINUATION_TYPES, 'reps', 'otherUnit']);
  return isRating && followsWholeSet(tokens, index)
    ? skipScale(tokens, skipRange(tokens, index + 2))
    : null;
}

/** "Tempo 3 1 1" and "tempo 3010". */
function skipTempo(tokens, index) {
  if (tokens[index].text !== 'tempo') return null;
  if (TEMPO_CODE.test(tokens[index + 1]?.text ?? '')) return index + 2;
  let endIndex = index + 1;
  while (tokens[endIndex]?.value <= MAX_TEMPO_SECONDS || tokens[endIndex]?.type === 'to') {
    endIndex += 1;
  }
  return endIndex - index > 3 ? endIndex : null;
}

/** Rules for effort ratings, durations and tempo. See removeRemarks.js for their signature. */
export const RATING_RULES = [
  skipMeasurement,
  skipTrailingRating,
  skipLeadingRating,
  skipScore,
  skipUnlabelledRating,
  skipTempo,
];

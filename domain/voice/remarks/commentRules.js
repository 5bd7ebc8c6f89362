import { convertWeight } from '../../training/weight';
import {
  countNumbers,
  findNext,
  followsWholeSet,
  hasType,
  isNumber,
  isWeightLike,
  skipTokens,
} from '../tokens';
import {
  COMMENT_VERBS,
  INDEX_PREFIXES,
  OUTCOME_WORDS,
  RECORD_WORDS,
  TIME_SUFFIXES,
} from '../vocabulary/remarkWords';

const MAX_INDEX_NUMBER = 12;
/** Lifters round a converted weight: 100 kg becomes 220 or 225 lb. */
const CONVERSION_TOLERANCE = 0.03;
const UNIT_TYPES = ['lb', 'kg'];
const LABEL_TYPES = ['reps', 'sets', 'set', ...UNIT_TYPES];

/** "On rep 7". */
function skipRepOrdinal(tokens, index) {
  const isOrdinal = tokens[index].text === 'rep' && isNumber(tokens[index + 1]);
  return isOrdinal && hasType(tokens[index - 1], ['on', 'at']) ? index + 2 : null;
}

/** "The last two were slow", "2 more than last week", "had 2 more" and "a 5 kg PR", after a set. */
function skipComment(tokens, index) {
  if (!isNumber(tokens[index]) || hasType(tokens[index - 1], ['for', 'by', 'of'])) return null;

  const endIndex = skipTokens(tokens, index + 1, ['more', 'less', 'reps', 'lb', 'kg']);
  const next = tokens[endIndex];
  const isPartOfSet =
    tokens[index - 1]?.type === 'setMarker' &&
    COMMENT_VERBS.has(next?.text) &&
    !isNumber(findNext(tokens, endIndex));
  const isComparison =
    next?.text === 'than' ||
    next?.type === 'bodyweight' ||
    (next?.text === 'from' && hasType(tokens[index - 1], ['increase', 'decrease']));
  const isRecordMargin = RECORD_WORDS.has(next?.text) && tokens[index - 1]?.text === 'a';
  const isReserve = tokens[index - 1]?.text === 'had' && tokens[index + 1]?.type === 'more';
  const isComment = isPartOfSet || isComparison || isRecordMargin || isReserve;
  return isComment && followsWholeSet(tokens, index) ? endIndex : null;
}

/** "Week 3 day 2" and "seat 4". */
function skipIndex(tokens, index) {
  if (!INDEX_PREFIXES.has(tokens[index].text)) return null;
  const hasRole = hasType(tokens[index + 2], [...LABEL_TYPES, 'for', 'by', 'at']);
  return tokens[index + 1]?.value <= MAX_INDEX_NUMBER && !hasRole ? index + 2 : null;
}

/** "6 pm", if the set has its numbers without it. */
function skipTimeOfDay(tokens, index) {
  const isTime =
    tokens[index].value <= MAX_INDEX_NUMBER && TIME_SUFFIXES.has(tokens[index + 1]?.text);
  return isTime && countNumbers(tokens) > 2 ? index + 2 : null;
}

/** "Bodyweight 180", after a set. */
function skipBodyweight(tokens, index) {
  if (tokens[index].type !== 'bodyweight' || !followsWholeSet(tokens, index)) return null;
  const numberIndex = skipTokens(tokens, index + 1, ['filler', 'of']);
  const isWeight = isNumber(tokens[numberIndex]) && isWeightLike(tokens[numberIndex]);
  return isWeight ? skipTokens(tokens, numberIndex + 1, UNIT_TYPES) : null;
}

/** The second weight of "100 kg (220 lb)". */
function skipConversion(tokens, index) {
  const [weight, unit] = [tokens[index - 2], tokens[index - 1]];
  if (!hasType(unit, UNIT_TYPES) || !isNumber(weight)) return null;
  const otherIndex = skipTokens(tokens, index, ['comma', 'or', 'filler']);
  const [otherWeight, otherUnit] = [tokens[otherIndex], tokens[otherIndex + 1]];
  if (!isNumber(otherWeight) || !hasType(otherUnit, UNIT_TYPES) || otherUnit.type === unit.type)
    return null;
  const ratio = convertWeight(otherWeight.value, otherUnit.type, unit.type) / weight.value;
  return Math.abs(ratio - 1) <= CONVERSION_TOLERANCE ? otherIndex + 2 : null;
}

/** The planned reps of "was going for 5 but got 4". */
function skipTargetReps(tokens, index) {
  if (tokens[index].type !== 'target') return null;
  const number = tokens[index + 1];
  if (!isNumber(number) || isWeightLike(number)) return null;
  const hasOutcome = tokens.slice(index).some(({ text }) => OUTCOME_WORDS.has(text));
  return hasOutcome ? skipTokens(tokens, index + 2, ['reps']) : null;
}

/** The planned sets of "3 of 5 sets". */
function skipPlannedSets(tokens, index) {
  const isPlan = tokens[index].type === 'of' && tokens[index + 2]?.type === 'sets';
  return isPlan && tokens[index - 1]?.value <= tokens[index + 1].value ? index + 3 : null;
}

/** "Not 8", "instead of 225 pounds", "up from 6" and "not bench". */
function skipNegatedValue(tokens, index) {
  if (!hasType(tokens[index], ['not', 'comparison'])) return null;
  const valueIndex = skipTokens(tokens, index + 1, ['filler']);
  if (isNumber(tokens[valueIndex])) return skipTokens(tokens, valueIndex + 1, LABEL_TYPES);
  const endIndex = skipTokens(tokens, valueIndex, ['name', 'warmup', 'lb', 'kg']);
  return endIndex > valueIndex ? endIndex : null;
}

/** Rules for numbers that comment on a set. See removeRemarks.js for their signature. */
export const COMMENT_RULES = [
  skipRepOrdinal,
  skipComment,
  skipIndex,
  skipTimeOfDay,
  skipBodyweight,
  skipConversion,
  skipTargetReps,
  skipPlannedSets,
  skipNegatedValue,
];

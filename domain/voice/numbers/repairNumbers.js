import { WEIGHT_RANGES } from '../../../constants/limits';
import {
  applyFirstRule,
  hasType,
  isNumber,
  isWeightLike,
  MAX_USUAL_REPS,
  MAX_USUAL_SETS,
} from '../tokens';

const FOR_TOKEN = { type: 'for', text: 'for' };
const MAX_USUAL_WEIGHT = 700;
const MIN_RARE_WEIGHT = 600;

// Each repair takes the index of a number and returns `{ tokens, length }`: the tokens that replace
// `length` tokens from that index. It returns null if it does not apply.

function createGuess(value, fields) {
  return { type: 'number', text: String(value), value, isGuess: true, ...fields };
}

function isSmallNumber(token) {
  return isNumber(token) && !isWeightLike(token);
}

function hasOtherNumber(tokens, index, predicate) {
  return tokens.some(
    (token, otherIndex) =>
      otherIndex !== index && isNumber(token) && predicate(token, tokens[otherIndex - 1]),
  );
}

function canBeReps(number, previous) {
  return number.role
    ? number.role === 'reps' || number.role === 'times'
    : !isWeightLike(number) || previous?.type === 'of';
}

function listDigitSplits(digits, separator) {
  const splits = [];
  for (let index = 1; index + separator.length < digits.length; index += 1) {
    const second = digits.slice(index + separator.length);
    if (!digits.startsWith(separator, index) || second.startsWith('0')) continue;
    const pair = [Number(digits.slice(0, index)), Number(second)];
    const [reps, weight] = [Math.min(...pair), Math.max(...pair)];
    if (reps <= 20 && weight > 20 && weight <= MAX_USUAL_WEIGHT && weight % 5 === 0) {
      splits.push(pair);
    }
  }
  return splits;
}

/** "19546" is "195 for 6", if no other split of the digits is a plausible set. */
function splitFusedDigits(tokens, index) {
  const { value, role } = tokens[index];
  if (role || value <= WEIGHT_RANGES.lb.max || hasOtherNumber(tokens, index, canBeReps)) {
    return null;
  }
  const splitsAtFour = listDigitSplits(String(value), '4');
  const splits = splitsAtFour.length > 0 ? splitsAtFour : listDigitSplits(String(value), '');
  if (splits.length !== 1) return null;
  return { tokens: [createGuess(splits[0][0]), FOR_TOKEN, createGuess(splits[0][1])], length: 1 };
}

/** "225 45" and "135 410" are "225 for 5" and "135 for 10". */
function splitLeadingFour(tokens, index) {
  const { value, role } = tokens[index];
  const previous = tokens[index - 1];
  const reps = Number(String(value).slice(1));
  const isForReps =
    String(value).startsWith('4') && Number.isInteger(reps) && reps >= 1 && reps <= 20;
  if (
    !isForReps ||
    role === 'weight' ||
    value === 405 ||
    !isNumber(previous) ||
    !isWeightLike(previous)
  ) {
    return null;
  }
  if (hasOtherNumber(tokens, index, canBeReps)) return null;
  return { tokens: [FOR_TOKEN, createGuess(reps, { role })], length: 1 };
}

/** The 4 of "195 4 6" is "for". */
function readFourAsFor(tokens, index) {
  const [previous, number, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (number.value !== 4 || number.role || !isNumber(previous) || !isNumber(next)) return null;
  const isWeight = (token) => token.role === 'weight' || isWeightLike(token);
  const isInList =
    hasType(tokens[index - 2], ['for', 'by']) ||
    (isSmallNumber(tokens[index + 2]) && !tokens[index + 2].role);
  if (isInList || (!isWeight(previous) && !isWeight(next) && previous.value < 10)) return null;
  return { tokens: [FOR_TOKEN, { ...next, isGuess: true }], length: 2 };
}

/** "Sixty five reps" is 60 for 5, and "eight twenty-five" is 8 at 25, when nothing else supplies the rest. */
function splitCompound(tokens, index) {
  const { value, parts, role, unit } = tokens[index];
  if (!parts) return null;
  const [first, second] = parts;
  if (role === 'reps') {
    const hasWeight = hasOtherNumber(tokens, index, (number) => number.role !== 'setCount');
    if (value <= MAX_USUAL_REPS || hasWeight) return null;
    return {
      tokens: [createGuess(first, { role: 'weight' }), createGuess(second, { role })],
      length: 1,
    };
  }
  const previous = tokens[index - 1];
  // "Set two eighty" is the second set.
  if (previous?.type === 'set' && first <= MAX_USUAL_SETS) {
    return { tokens: [createGuess(second, { role, unit })], length: 1 };
  }

  const followsSetCount = hasType(previous, ['of', 'by']) && first >= 5;
  const hasReps = hasOtherNumber(
    tokens,
    index,
    (number, before) =>
      canBeReps(number, before) && !(followsSetCount && number === tokens[index - 2]),
  );
  if (first > 12 || hasReps || (value < MIN_RARE_WEIGHT && !followsSetCount)) return null;
  return {
    tokens: [createGuess(first, { role: 'reps' }), createGuess(second, { role: 'weight', unit })],
    length: 1,
  };
}

/** "100 and 35 pounds" is how a recogniser can write 135. */
function joinHundreds(tokens, index) {
  const [first, separator, second] = [tokens[index], tokens[index + 1], tokens[index + 2]];
  const isHundreds = !first.role && first.value >= 100 && first.value % 100 === 0;
  if (!isHundreds || separator?.text !== 'and' || !isNumber(second)) return null;
  const isWeight = second.role ? second.role === 'weight' : isWeightLike(second);
  if (!isWeight || second.value >= 100) return null;
  return { tokens: [{ ...second, value: first.value + second.value, isGuess: true }], length: 3 };
}

/** "Eighty three sets of ten" is 80, then 3 sets. */
function splitTrailingSetCount(tokens, index) {
  const { parts, role } = tokens[index];
  if (!parts || role || tokens[index + 1]?.type !== 'sets' || parts[1] > MAX_USUAL_SETS)
    return null;
  const [weight, setCount] = parts;
  return {
    tokens: [createGuess(weight, { role: 'weight' }), createGuess(setCount, { role: 'setCount' })],
    length: 2,
  };
}

/** "8 to 10 reps" and "5 or 6" keep the first number, as a guess. */
function collapseRange(tokens, index) {
  const [first, separator, second] = [tokens[index], tokens[index + 1], tokens[index + 2]];
  if (!hasType(separator, ['to', 'or']) || !isNumber(second) || first.role) return null;
  const isList = tokens[index - 1]?.type === 'to' || tokens[index + 3]?.type === 'to';
  if (isList || second.value <= first.value || second.value > first.value * 2) return null;
  return {
    tokens: [{ ...second, value: first.value, isGuess: true, rangeEnd: second.value }],
    length: 3,
  };
}

/** The 2 of "two 30 pound dumbbells", "2 x 30 kg dumbbells" and "two dumbbells" counts dumbbells. */
function removeDumbbellCount(tokens, index) {
  if (tokens[index].value === 2 && tokens[index + 1]?.text === 'dumbbells')
    return { tokens: [], length: 1 };
  const weightIndex = index + (tokens[index + 1]?.type === 'by' ? 2 : 1);
  const weight = tokens[weightIndex];
  if (tokens[index].value > 2 || tokens[index].role || weight?.role !== 'weight') return null;
  const namesDumbbells = weight.isDumbbell || tokens[weightIndex + 1]?.words?.includes('dumbbell');
  const hasReps = hasOtherNumber(tokens, index, canBeReps);
  return namesDumbbells && hasReps ? { tokens: [], length: weightIndex - index } : null;
}

const REPAIRS = [
  splitFusedDigits,
  splitLeadingFour,
  readFourAsFor,
  splitTrailingSetCount,
  splitCompound,
  joinHundreds,
  collapseRange,
  removeDumbbellCount,
];

/** Separates numbers that a recogniser joined. A changed number has `isGuess`, which blocks auto-confirm. */
export function repairNumbers(tokens) {
  const result = [];
  for (let index = 0; index < tokens.length;) {
    const repair = isNumber(tokens[index]) ? applyFirstRule(REPAIRS, tokens, index) : null;
    if (repair) result.push(...repair.tokens);
    else result.push(tokens[index]);
    index += repair?.length ?? 1;
  }
  return result;
}

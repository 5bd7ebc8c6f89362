import { BAR_WEIGHTS } from '../../../constants/training';
import { hasType, isNumber, isWeightLike, LINK_TYPES, MAX_USUAL_REPS, skipTokens } from './tokens';

const MAX_WEIGHT_CHANGE = 50;
const MAX_REPS_CHANGE = 3;
const ROLES_BY_LABEL = {
  reps: 'reps',
  sets: 'setCount',
  set: 'setCount',
  lb: 'weight',
  kg: 'weight',
  weight: 'weight',
};
const ADJECTIVE_TYPES = ['filler', 'common', 'warmup', 'more', 'less'];

/** Tells "3 set of 10" and "1 set" from the ordinal in "225 for 5 set 2". */
function isSetCount(tokens, numberIndex, labelIndex) {
  const { value } = tokens[numberIndex];
  if (labelIndex > numberIndex + 1) return value === 1;
  if (tokens[labelIndex + 1]?.type === 'of') return value <= MAX_USUAL_REPS;
  const isFirstNumber = !tokens.slice(0, numberIndex).some(isNumber);
  return value <= 10 && (isFirstNumber || !isNumber(tokens[labelIndex + 1]));
}

/** Returns the index of the label that follows the number at `index`, or -1. */
function findTrailingLabel(tokens, index) {
  const labelIndex = skipTokens(tokens, index + 1, ADJECTIVE_TYPES);
  const [label, next] = [tokens[labelIndex], tokens[labelIndex + 1]];
  const isLarge = isWeightLike(tokens[index]);
  const isAdjacent = labelIndex === index + 1 || hasType(tokens[index + 1], ['more', 'less']);
  switch (label?.type) {
    case 'lb':
    case 'kg':
      return isAdjacent ? labelIndex : -1;
    case 'reps':
    case 'sets':
      // In "135 reps 10" and "135 sets of 10", the label belongs to the next number.
      if (
        isLarge &&
        (!isAdjacent || (isNumber(next) && !isWeightLike(next)) || label.type === 'sets')
      )
        return -1;
      return labelIndex;
    case 'set':
      return isSetCount(tokens, index, labelIndex) ? labelIndex : -1;
    default:
      return -1;
  }
}

/** Returns the fields that the word after a number implies, as in "four times" and "7 per leg". */
function readImpliedRole(tokens, index) {
  const [number, next, afterNext] = [tokens[index], tokens[index + 1], tokens[index + 2]];
  if (number.isPlural) {
    // "Fives at 225" are sets of five; "the fives" are dumbbells.
    const isRepCount =
      number.value <= 10 && tokens.some((token) => isNumber(token) && isWeightLike(token));
    return isRepCount ? { role: 'reps' } : { role: 'weight', isDumbbell: true };
  }
  if (next?.type === 'perHand' && (isWeightLike(number) || afterNext?.type === 'for'))
    return { role: 'weight' };
  if (next?.type === 'perLeg' && !isWeightLike(number)) return { role: 'reps' };
  if (next?.type === 'times' && !isNumber(afterNext)) return { role: 'times' };
  if (next?.text === 'x' && !isNumber(afterNext) && !isWeightLike(number)) return { role: 'times' };
  if (afterNext?.type === 'times' && next.type === 'more') return { role: 'setCount' };
  if (next?.followsSetCount && !isWeightLike(number)) return { role: 'setCount' };
  return null;
}

/** Returns 1 or -1 if the number is a change ("up 10", "5 pounds lighter"), or else 0. */
function readDirection(tokens, index, endIndex, label) {
  const { value } = tokens[index];
  if (value > (label?.type === 'reps' ? MAX_REPS_CHANGE : MAX_WEIGHT_CHANGE)) return 0;
  // "8 more" and "add 10 at 135" count reps.
  if (!label && (tokens[index + 1]?.text === 'more' || tokens[index + 1]?.type === 'at')) return 0;
  const before = tokens[skipTokens(tokens, index - 1, ['filler', 'weight', 'by', 'repeat'], -1)];
  const around = [tokens[index + 1], tokens[endIndex]];
  if (before?.type === 'decrease' || around.some((token) => token?.type === 'less')) return -1;
  return hasType(before, ['increase', 'add']) || around.some((token) => token?.type === 'more')
    ? 1
    : 0;
}

function labelNumber(tokens, index, leadingLabel) {
  const number = tokens[index];
  const labelIndex = number.role ? -1 : findTrailingLabel(tokens, index);
  const isUnit = hasType(tokens[labelIndex], ['lb', 'kg']);
  // In "sets 3 reps 10" each label precedes its number.
  const usesTrailingLabel =
    labelIndex >= 0 && (!leadingLabel || isUnit || !isNumber(tokens[labelIndex + 1]));
  const label = usesTrailingLabel ? tokens[labelIndex] : leadingLabel;
  const endIndex = usesTrailingLabel ? labelIndex + 1 : index + 1;
  const token = {
    ...number,
    role: label ? ROLES_BY_LABEL[label.type] : number.role,
    isLabelled: label !== undefined,
    unit: hasType(label, ['lb', 'kg']) ? label.type : undefined,
    direction: readDirection(tokens, index, endIndex, label),
    followsAdd: tokens[index - 1]?.type === 'add',
    isPerSide: tokens[skipTokens(tokens, endIndex, ['filler'])]?.type === 'perSide',
  };
  if (!token.role || number.isPlural) Object.assign(token, readImpliedRole(tokens, index));
  return { token, labelIndex: usesTrailingLabel ? labelIndex : -1 };
}

/** Tells "with the bar" and "the bar for 10" from "45 pound bar" and "the bar moved fast". */
function isBarWeight(tokens, index) {
  const previous = tokens[skipTokens(tokens, index - 1, ['filler'], -1)];
  const next = tokens[index + 1];
  if (hasType(tokens[index - 1], ['lb', 'kg'])) return false;
  const isLinked =
    hasType(previous, LINK_TYPES) || hasType(next, ['for', 'by', 'times']) || isNumber(next);
  const hasOtherWeight = tokens.some(
    (token) => hasType(token, ['lb', 'kg']) || (isNumber(token) && isWeightLike(token)),
  );
  return isLinked || !hasOtherWeight;
}

/** Returns the index of the number that the label at `index` precedes ("weight was 135"), or -1. */
function findLabelledNumber(tokens, index) {
  const gapTypes =
    tokens[index].type === 'sets' ? ['filler', 'to'] : ['filler', 'to', 'of', 'restatement'];
  const hasColon = tokens[index + 1]?.text === ',';
  const numberIndex = skipTokens(tokens, index + (hasColon ? 2 : 1), gapTypes);
  const number = tokens[numberIndex];
  const isCountLabel = hasType(tokens[index], ['sets', 'reps']);
  return isNumber(number) && !(isCountLabel && isWeightLike(number)) ? numberIndex : -1;
}

/** In "set 2 225 for 5" the first number counts sets already done; "set 225 for 5" has no ordinal. */
function isSetOrdinal(tokens, index) {
  const number = tokens[index + 1];
  const hasOwnLabel =
    hasType(tokens[index + 2], ['reps', 'lb', 'kg', 'by']) && !isNumber(tokens[index + 3]);
  return tokens[index].type === 'set' && isNumber(number) && number.value <= 12 && !hasOwnLabel;
}

/**
 * Moves each label onto its number as `role` (`setCount`, `reps`, `weight` or `times`) and `unit`.
 * "The bar" becomes its weight in `unit`, and "set 2" becomes a `setMarker`.
 */
export function labelNumbers(tokens, unit) {
  const result = [];
  const consumedIndexes = new Set();
  const leadingLabels = new Map();
  tokens.forEach((token, index) => {
    if (consumedIndexes.has(index)) return;
    if (isNumber(token)) {
      const labelled = labelNumber(tokens, index, leadingLabels.get(index));
      consumedIndexes.add(labelled.labelIndex);
      result.push(labelled.token);
    } else if (isSetOrdinal(tokens, index)) {
      consumedIndexes.add(index + 1);
      // "Set 2 of 4"
      if (tokens[index + 2]?.type === 'of' && tokens[index + 3]?.value <= 6)
        consumedIndexes.add(index + 2).add(index + 3);
      result.push({ type: 'setMarker', text: `set ${tokens[index + 1].value}` });
    } else if (token.type === 'bar' && isBarWeight(tokens, index)) {
      result.push({
        type: 'number',
        text: token.text,
        value: BAR_WEIGHTS[unit],
        role: 'weight',
        unit,
        isBar: true,
      });
    } else if (token.type === 'oneMoreRep') {
      result.push({ type: 'number', text: token.text, value: 1, role: 'reps', direction: 1 });
    } else {
      if (hasType(token, ['reps', 'sets', 'weight', 'lb', 'kg']))
        leadingLabels.set(findLabelledNumber(tokens, index), token);
      result.push(token);
    }
  });
  return result;
}

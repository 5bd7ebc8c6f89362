import { BAR_WEIGHTS } from '../../../constants/training';
import {
  findNext,
  findPrevious,
  hasType,
  includesType,
  isNumber,
  isWeightLike,
  LINK_TYPES,
  MAX_USUAL_REPS,
  MAX_USUAL_SETS,
  skipTokens,
} from '../tokens';
import { readImpliedRole } from './readImpliedRole';

const MAX_WEIGHT_CHANGE = 50;
const MAX_REPS_CHANGE = 3;
const MAX_SET_ORDINAL = 10;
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
  return value <= MAX_SET_ORDINAL && (isFirstNumber || !isNumber(tokens[labelIndex + 1]));
}

/** Returns the index of the label that follows the number at `index`, or -1. */
function findTrailingLabel(tokens, index) {
  const labelIndex = skipTokens(tokens, index + 1, ADJECTIVE_TYPES);
  const [label, next] = [tokens[labelIndex], tokens[labelIndex + 1]];
  const isLarge = isWeightLike(tokens[index]);
  const isAdjacent = labelIndex === index + 1 || hasType(tokens[index + 1], ['more', 'less']);
  if (hasType(label, ['lb', 'kg'])) return isAdjacent ? labelIndex : -1;
  if (label?.type === 'set') return isSetCount(tokens, index, labelIndex) ? labelIndex : -1;
  if (!hasType(label, ['reps', 'sets'])) return -1;
  if (!isLarge) return labelIndex;
  // "40 reps" is labelled, but in "135 reps 10" and "135 sets of 10" the label leads the next number.
  const leadsNextNumber = label.type === 'sets' || (isNumber(next) && !isWeightLike(next));
  return isAdjacent && !leadsNextNumber ? labelIndex : -1;
}

/** Returns 1 or -1 if the number is a change ("up 10", "5 pounds lighter"), or else 0. */
function readDirection(tokens, index, endIndex, label) {
  const { value } = tokens[index];
  if (value > (label?.type === 'reps' ? MAX_REPS_CHANGE : MAX_WEIGHT_CHANGE)) return 0;
  // "8 more" and "add 10 at 135" count reps.
  if (!label && (tokens[index + 1]?.text === 'more' || tokens[index + 1]?.type === 'at')) return 0;
  const before = findPrevious(tokens, index, ['filler', 'weight', 'by', 'repeat']);
  // "Add 25 pound curls for 10" logs a set.
  const following = tokens.slice(endIndex);
  if (before?.type === 'add' && includesType(following, ['name']) && following.some(isNumber))
    return 0;
  const around = [tokens[index + 1], tokens[endIndex]];
  if (before?.type === 'decrease' || around.some((token) => token?.type === 'less')) return -1;
  return hasType(before, ['increase', 'add']) || around.some((token) => token?.type === 'more')
    ? 1
    : 0;
}

/** Steps over the colon of "reps: 10", which `splitTranscript` has turned into a comma. */
function skipColon(tokens, index) {
  return tokens[index]?.text === ',' ? index + 1 : index;
}

function labelNumber(tokens, index, leadingLabel) {
  const number = tokens[index];
  const labelIndex = number.role ? -1 : findTrailingLabel(tokens, index);
  const isUnit = hasType(tokens[labelIndex], ['lb', 'kg']);
  // In "sets 3 reps 10" each label precedes its number.
  const usesTrailingLabel =
    labelIndex >= 0 &&
    (!leadingLabel || isUnit || !isNumber(tokens[skipColon(tokens, labelIndex + 1)]));
  const label = usesTrailingLabel ? tokens[labelIndex] : leadingLabel;
  const endIndex = usesTrailingLabel ? labelIndex + 1 : index + 1;
  const token = {
    ...number,
    role: label ? ROLES_BY_LABEL[label.type] : number.role,
    isLabelled: label !== undefined,
    unit: hasType(label, ['lb', 'kg']) ? label.type : undefined,
    direction: readDirection(tokens, index, endIndex, label),
    followsAdd: tokens[index - 1]?.type === 'add',
    isPerSide: findNext(tokens, endIndex - 1)?.type === 'perSide',
  };
  if (!token.role || number.isPlural) Object.assign(token, readImpliedRole(tokens, index));
  return { token, labelIndex: usesTrailingLabel ? labelIndex : -1 };
}

/** Tells "with the bar" and "the bar for 10" from "45 pound bar" and "the bar moved fast". */
function isBarWeight(tokens, index) {
  const previous = findPrevious(tokens, index);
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
  const numberIndex = skipTokens(tokens, skipColon(tokens, index + 1), gapTypes);
  const number = tokens[numberIndex];
  const isCountLabel = hasType(tokens[index], ['sets', 'reps']);
  return isNumber(number) && !(isCountLabel && isWeightLike(number)) ? numberIndex : -1;
}

/** Returns the length of an ordinal such as "set 2" or "set 2 of 4" at `index`, or 0. */
function measureSetOrdinal(tokens, index) {
  const [number, next, afterNext] = [tokens[index + 1], tokens[index + 2], tokens[index + 3]];
  if (tokens[index].type !== 'set' || !isNumber(number) || number.value > MAX_SET_ORDINAL) return 0;
  // The number counts reps in "set 10 reps 135" and "set 8 at 135", but not in "set 2 reps 10".
  const leadsCount = isNumber(afterNext) && !isWeightLike(afterNext);
  if (hasType(next, ['reps', 'lb', 'kg', 'by']) && !leadsCount) return 0;
  if (hasType(next, LINK_TYPES) && number.value > MAX_USUAL_SETS) return 0;
  return next?.type === 'of' && afterNext?.value <= MAX_USUAL_SETS ? 4 : 2;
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
    const ordinalLength = measureSetOrdinal(tokens, index);
    if (isNumber(token)) {
      const labelled = labelNumber(tokens, index, leadingLabels.get(index));
      consumedIndexes.add(labelled.labelIndex);
      result.push(labelled.token);
    } else if (ordinalLength > 0) {
      for (let offset = 1; offset < ordinalLength; offset += 1) consumedIndexes.add(index + offset);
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
      // In "15 pound weights, 10 times" the word ends the weight before it.
      const followsUnit = token.text === 'weights' && hasType(tokens[index - 1], ['lb', 'kg']);
      if (hasType(token, ['reps', 'sets', 'weight', 'lb', 'kg']) && !followsUnit) {
        leadingLabels.set(findLabelledNumber(tokens, index), token);
      }
      result.push(token);
    }
  });
  return result;
}

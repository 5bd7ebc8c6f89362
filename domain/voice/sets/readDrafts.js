import { EQUIPMENT_TYPES } from '../../../constants/training';
import { getDisplayWeight } from '../../training/weight';
import { chooseExercise } from '../exercises/chooseExercise';
import { markExercises } from '../exercises/markExercises';
import { linkNumbers } from '../numbers/linkNumbers';
import {
  BOUNDARY_TYPES,
  countNumbers,
  findLastIndex,
  findLoneUnit,
  findPrevious,
  hasType,
  includesType,
  isNumber,
  isTrailingTag,
  splitBefore,
} from '../tokens';
import { findRemarks } from '../remarks/removeRemarks';
import { assignRoles } from './assignRoles';
import { groupSets } from './groupSets';
import { listNumbers } from './listNumbers';
import { listGroupNumbers } from './numberGroups';
import { splitByExercise } from './splitClauses';

/**
 * A draft is one entry as it was spoken, before the context fills its gaps:
 * - `name`: the result of `chooseExercise`, or null;
 * - `setCount`, `reps`, `weight`: number tokens, each optional;
 * - `isWarmup`, `repeatsReps`: whether "warm-up" or "same again" applies to it;
 * - `unknownWords`: words that may change its meaning;
 * - `doubtfulRole`: the role of a number that may not belong to a set.
 */

/** Unknown words matter beside a number, a link or the name. Within a sentence they are a remark. */
function mayChangeMeaning(clause, index, lastNumberIndex, hasName) {
  const [previous, next] = [clause[index - 1], clause[index + 1]];
  // "Bench 135 for 10 on the zorb" may name a machine, and "50 for 10 with zorbs" an exercise.
  const nameLinkTypes = hasName ? ['on'] : ['at', 'to', 'number', ...BOUNDARY_TYPES];
  if (hasType(findPrevious(clause, index), nameLinkTypes)) return true;
  // "50 for 10, that was zorbs": the name of an exercise is usually plural.
  if (!hasName && clause[index].text.endsWith('s')) return true;
  if (index < lastNumberIndex) {
    return !hasName || [previous, next].some((token) => hasType(token, ['number', 'exercise']));
  }
  // "3 spotters" and "curls 30 for 10, zorb"
  const isCounted = isNumber(previous) && !previous.role && previous.link === null;
  return isCounted || isTrailingTag(clause, index);
}

/** "5 by 5 from 135 to 185" leaves the weights unsaid, and "225 for 5 last week" is an old set. */
function isDoubtfulRemark(clause, index) {
  const [first, ...others] = clause[index].tokens;
  if (first.text === 'from') return clause[index + 1]?.type === 'to' && countNumbers(clause) > 1;
  return first.text.startsWith('last ') && others.length === 0 && isNumber(clause[index - 1]);
}

/** "Dumbbells, 50 for 10" does not continue a barbell exercise. */
function namesOtherEquipment({ words }, exercise) {
  return words.some((word) => EQUIPMENT_TYPES.includes(word) && word !== exercise.equipment);
}

function listUnknownWords(clause, exercise) {
  const lastNumberIndex = findLastIndex(clause, isNumber);
  const hasName = includesType(clause, ['exercise']);
  const isFlagged = (token, index) =>
    hasType(token, ['doubt', 'target']) ||
    (token.type === 'remark' && isDoubtfulRemark(clause, index)) ||
    (token.type === 'fragment' &&
      !hasName &&
      exercise !== null &&
      namesOtherEquipment(token, exercise)) ||
    (token.type === 'fragment' &&
      token.unknownWords.length > 0 &&
      mayChangeMeaning(clause, index, lastNumberIndex, hasName));
  const words = clause.filter(isFlagged).map((token) => (token.tokens?.[0] ?? token).text);
  return findRemarks(clause, 'percent').length > 0 ? [...words, 'percent'] : words;
}

/** "225 for 5, then same again" has a second set; "225 for 5 again" has one. */
function splitAtRepeats(clause) {
  return splitBefore(clause, (token, index) => {
    if (token.type !== 'repeat') return false;
    const previous = findPrevious(clause, index);
    const startsSet = previous?.type === 'then' || previous?.text === 'and';
    return startsSet && clause.slice(0, index).some(isNumber);
  });
}

function readClause(clause, name, exercise, context) {
  const lastSet = context.lastSets.find((set) => set.exerciseId === exercise?.id);
  const numbers = assignRoles(listNumbers(clause), {
    lastWeight: lastSet ? getDisplayWeight(lastSet, context.unit) : null,
    isDumbbell: exercise?.equipment === 'dumbbell',
  });
  const addsSets = numbers.some((number) => number.role === 'setCount' && number.direction > 0);
  const repeatsReps = addsSets || includesType(clause, ['repeat', 'sameReps']);
  const isOnlyWarmup = numbers.length === 0 && includesType(clause, ['warmup']);
  const loneUnit = findLoneUnit(clause);
  return groupSets(numbers).map((group, index) => ({
    ...group,
    weight: group.weight && { ...group.weight, unit: group.weight.unit ?? loneUnit },
    name,
    repeatsReps,
    isWarmup: isOnlyWarmup || listGroupNumbers(group).some((number) => number.isWarmup),
    unknownWords: index === 0 ? listUnknownWords(clause, exercise) : [],
  }));
}

/** Reads the drafts in `tokens`. `impliedExercise` applies where no exercise is named. */
export function readDrafts(tokens, impliedExercise, matcher, context) {
  return splitByExercise(linkNumbers(markExercises(tokens, matcher))).flatMap((clause) => {
    const name = chooseExercise(clause, impliedExercise, matcher, context);
    const exercise = name ? name.exercise : impliedExercise;
    return splitAtRepeats(clause).flatMap((part) => readClause(part, name, exercise, context));
  });
}

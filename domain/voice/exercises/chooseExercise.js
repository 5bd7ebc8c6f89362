import { EQUIPMENT_TYPES } from '../../../constants/training';
import { getWeightInPounds } from '../../training/weight';
import { hasType, includesType, isNumber, isTrailingTag, isWeightLike } from '../tokens';
import { PER_ARM_PHRASES } from '../vocabulary/grammarPhrases';
import { isBodyPartOnly, isStyleOnly } from './createNameMatcher';

const MIN_BARBELL_TIE_LB = 95;
const SIMILAR_WEIGHT_TOLERANCE = 0.2;
const PULLING_MUSCLE_GROUPS = ['back', 'hamstrings', 'glutes'];

/** Breaks a tie by the most recent use, then by the order of `candidates`. */
function chooseCandidate(candidates, { currentExerciseId, lastSets }) {
  if (candidates.length <= 1) return candidates[0] ?? null;
  const recentIds = [currentExerciseId, ...lastSets.map((set) => set.exerciseId)];
  const recentId = recentIds.find((id) => candidates.some((exercise) => exercise.id === id));
  return candidates.find((exercise) => exercise.id === recentId) ?? candidates[0];
}

/** The last name before the numbers owns them, or else the first name after them. */
function findMainName(clause) {
  const firstNumberIndex = clause.findIndex(isNumber);
  const names = clause.filter((token) => token.type === 'exercise');
  const leadingNames = names.filter(
    (name) => firstNumberIndex < 0 || clause.indexOf(name) < firstNumberIndex,
  );
  // In "treadmill at incline 10", the incline is not a bench press.
  const cardioName = leadingNames.find((name) => name.untrackedKind === 'cardio');
  const numbers = clause.filter(isNumber);
  if (cardioName && numbers.length <= 1 && !numbers[0]?.isLabelled) return cardioName;

  const knownNames = leadingNames.filter((name) => !name.isUnrecognized);
  return knownNames.pop() ?? leadingNames.pop() ?? names[0];
}

function namesEquipment({ words, untrackedKind }) {
  return untrackedKind !== null || words.some((word) => EQUIPMENT_TYPES.includes(word));
}

/** Lists the other name words that qualify `mainName`: "with dumbbells", "on the Smith machine". */
function listQualifiers(clause, mainName) {
  const mainIndex = clause.indexOf(mainName);
  return clause.filter((token, index) => {
    if (token === mainName || !hasType(token, ['exercise', 'fragment'])) return false;
    const between = clause.slice(Math.min(index, mainIndex), Math.max(index, mainIndex));
    const isRemark = token.unknownWords.length > 0 || isBodyPartOnly(token.words);
    const isTrailingStyle =
      between.some(isNumber) &&
      index > mainIndex &&
      isStyleOnly(token.words) &&
      !namesEquipment(token);
    // "Then incline" and "incline next" announce another exercise.
    const isAnnouncement =
      includesType(between, ['then']) || (index > mainIndex && clause[index + 1]?.text === 'next');
    return !isRemark && !isTrailingStyle && !isAnnouncement;
  });
}

function applyQualifier(name, qualifier, clause, matcher) {
  const words = [...name.words, ...qualifier.words];
  const candidates = matcher.findCandidates(words);
  const isEquipment = qualifier.type === 'fragment' && namesEquipment(qualifier);
  if (candidates.length > 0 || isEquipment) {
    return { ...name, words, candidates, text: `${name.text} ${qualifier.text}` };
  }
  // "Bench and squat 3 by 5" names two exercises, and "squat 135 for 5, hack" an unknown variation.
  const isConflicting =
    qualifier.type === 'exercise'
      ? qualifier.candidates[0] !== name.candidates[0]
      : isTrailingTag(clause, clause.indexOf(qualifier));
  return isConflicting ? { ...name, isGuess: true } : name;
}

/** "The 80s" and "in each hand" select the dumbbell form of a name, if there is one. */
function preferDumbbells(name, clause, matcher) {
  // "Two 45s a side" are plates.
  const impliesDumbbells = clause.some(
    (token) => (token.isDumbbell && !token.isPerSide) || token.type === 'perHand',
  );
  if (!impliesDumbbells || name.words.includes('barbell')) return name;
  const candidates = matcher.findCandidates([...name.words, 'dumbbell']);
  return candidates.length > 0 && name.candidates.length > 0 ? { ...name, candidates } : name;
}

/** Reps for each arm or side break a tie: "rows, 50 for 10 each arm" is not a barbell row. */
function preferUnilateral(name, clause) {
  const isUnilateral = clause.some(
    (token) =>
      PER_ARM_PHRASES.has(token.text) ||
      (token.isPerSide && token.role !== 'weight' && !isWeightLike(token)),
  );
  const candidates = name.candidates.filter(({ equipment }) => equipment === 'dumbbell');
  return isUnilateral && candidates.length > 0 ? { ...name, candidates } : name;
}

/** During a dumbbell bench press, "bench" at about the same weight probably continues it. */
function preferCurrentEquipment(name, clause, impliedExercise, matcher, { lastSets }) {
  const lastSet = lastSets.find((set) => set.exerciseId === impliedExercise?.id);
  if (
    !lastSet ||
    name.candidates.length === 0 ||
    name.candidates.includes(impliedExercise) ||
    namesEquipment(name)
  ) {
    return name;
  }
  const isSameMovement = matcher
    .findCandidates([...name.words, impliedExercise.equipment])
    .includes(impliedExercise);
  const isSimilarWeight = clause.some(
    (token) =>
      isNumber(token) && Math.abs(token.value / lastSet.weight - 1) <= SIMILAR_WEIGHT_TOLERANCE,
  );
  return isSameMovement && isSimilarWeight
    ? { ...name, candidates: [impliedExercise], isGuess: true }
    : name;
}

/** With no history to break a tie, "shoulder press 135" is too heavy to mean dumbbells. */
function preferBarbell(name, clause, { unit, lastSets }) {
  const barbellExercise = name.candidates.find((exercise) => exercise.equipment === 'barbell');
  if (!barbellExercise || barbellExercise === name.candidates[0]) return name;
  const hasHistory = lastSets.some((set) =>
    name.candidates.some(({ id }) => id === set.exerciseId),
  );
  const isHeavy = clause.some(
    (token) =>
      isNumber(token) &&
      getWeightInPounds({ weight: token.value, unit: token.unit ?? unit }) >= MIN_BARBELL_TIE_LB,
  );
  return isHeavy && !hasHistory ? { ...name, candidates: [barbellExercise], isGuess: true } : name;
}

/** "Pulled 405" means a deadlift, unless the lifter is doing another pulling exercise. */
function findImpliedName(clause, matcher, impliedExercise) {
  const verb = clause.find((token) => token.text === 'pulled');
  if (!verb || PULLING_MUSCLE_GROUPS.includes(impliedExercise?.muscleGroup)) return undefined;
  const words = ['deadlift'];
  return {
    text: verb.text,
    words,
    candidates: matcher.findCandidates(words),
    untrackedKind: null,
    isGuess: true,
  };
}

/**
 * Returns the exercise that `clause` names as `{ exercise, spokenName, isGuess, untrackedKind,
 * isUnrecognized }`, where `exercise` is null for an unknown name. Returns null if it names none.
 */
export function chooseExercise(clause, impliedExercise, matcher, context) {
  const mainName = findMainName(clause) ?? findImpliedName(clause, matcher, impliedExercise);
  if (!mainName) return null;
  let name = mainName;
  for (const qualifier of listQualifiers(clause, mainName)) {
    name = applyQualifier(name, qualifier, clause, matcher);
  }
  name = preferCurrentEquipment(name, clause, impliedExercise, matcher, context);
  name = preferDumbbells(name, clause, matcher);
  name = preferUnilateral(name, clause);
  name = preferBarbell(name, clause, context);
  return {
    exercise: chooseCandidate(name.candidates, context),
    spokenName: name.text,
    isGuess: name.isGuess,
    untrackedKind: name.untrackedKind,
    isUnrecognized: name.isUnrecognized === true && name.candidates.length === 0,
  };
}

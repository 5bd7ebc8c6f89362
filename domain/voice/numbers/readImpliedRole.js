import { REPS_RANGE } from '../../../constants/limits';
import {
  countNumbers,
  hasType,
  includesType,
  isNumber,
  isWeightLike,
  LINK_TYPES,
  MAX_USUAL_SETS,
} from '../tokens';

const MAX_PLURAL_REPS = 10;
const MAX_ADDED_SETS = 3;
const PLURAL_NAME = /[^s]s$/;

/** "Fives at 225" are sets of five; "the fives" are dumbbells. */
function readPluralRole(number, tokens) {
  const isRepCount =
    number.value <= MAX_PLURAL_REPS &&
    tokens.some((token) => isNumber(token) && isWeightLike(token));
  return isRepCount ? { role: 'reps' } : { role: 'weight', isDumbbell: true };
}

/** The 2 of "4 sets of 10, the last two at 155" counts sets. With no value after it, it may count reps. */
function readMarkedSetCount(tokens, index) {
  const followsMarker = ['first', 'last'].includes(tokens[index - 1]?.text);
  if (!followsMarker || tokens[index].value > MAX_USUAL_SETS) return null;
  if (!includesType(tokens.slice(0, index), ['sets', 'by'])) return null;
  const precedesValue =
    hasType(tokens[index + 1], [...LINK_TYPES, 'filler']) && tokens.slice(index + 1).some(isNumber);
  return precedesValue ? { role: 'setCount' } : { isGuess: true };
}

/** Returns the fields that the words beside a number imply, as in "four times" and "7 per leg". */
export function readImpliedRole(tokens, index) {
  const [number, next, afterNext] = [tokens[index], tokens[index + 1], tokens[index + 2]];
  const isSmall = !isWeightLike(number);
  if (number.isPlural) return readPluralRole(number, tokens);
  if (next?.type === 'perHand' && (!isSmall || afterNext?.type === 'for'))
    return { role: 'weight' };
  if (next?.type === 'perLeg' && isSmall) return { role: 'reps' };
  if (next?.type === 'times' && !isNumber(afterNext)) return { role: 'times' };
  if (next?.text === 'x' && !isNumber(afterNext) && isSmall) return { role: 'times' };
  if (next?.type === 'more' && afterNext?.type === 'times') return { role: 'setCount' };
  // "Two more at 225" can be reps or sets.
  if (next?.text === 'more' && number.value <= MAX_ADDED_SETS) return { isGuess: true };
  if (next?.followsSetCount && isSmall) return { role: 'setCount' };
  // "3 out of 5 sets", where the remark is "out of 5 sets".
  if (['of', 'out of'].includes(next?.tokens?.[0].text) && includesType(next.tokens, ['sets'])) {
    return { role: 'setCount' };
  }
  // "50 squats"
  const precedesPluralName = next?.type === 'name' && PLURAL_NAME.test(next.text);
  if (precedesPluralName && number.value <= REPS_RANGE.max && countNumbers(tokens) === 1) {
    return { role: 'reps' };
  }
  return readMarkedSetCount(tokens, index);
}

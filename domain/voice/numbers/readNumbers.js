import { hasType, isNumber, MAX_USUAL_REPS } from '../tokens';

// Each reader takes a start index and returns `{ value, endIndex, ... }`, or null for no match.
// `parts` holds the two numbers that the same words could also mean.

function isPlainNumber(token, min, max) {
  return isNumber(token) && !token.role && token.value >= min && token.value <= max;
}

function isDigitWord(token) {
  return isPlainNumber(token, 1, 9) && token.isWord;
}

function isZero(token) {
  return token !== undefined && ['oh', 'o', 'zero', '0'].includes(token.text);
}

/** "Seven", "45" and "forty-five". */
function readBelowHundred(tokens, index) {
  const token = tokens[index];
  if (!isPlainNumber(token, 0, 99.99)) return null;
  const isTensWord = token.isWord && !token.isPlural && token.value >= 20;
  const next = tokens[index + 1];
  // In "twenty one thirty-five" and "twenty one hundred", the digit starts the next number.
  const startsNextNumber =
    tokens[index + 2]?.type === 'multiplier' ||
    (isPlainNumber(tokens[index + 2], 20, 99) && next.value <= 3);
  if (!isTensWord || !isDigitWord(next) || startsNextNumber) {
    return { value: token.value, endIndex: index + 1 };
  }
  return { value: token.value + next.value, endIndex: index + 2, parts: [token.value, next.value] };
}

function joinParts(base, remainder) {
  const parts = remainder.parts
    ? [base + remainder.parts[0], remainder.parts[1]]
    : [base, remainder.value];
  return { value: base + remainder.value, endIndex: remainder.endIndex, parts };
}

/** "A hundred fifty", "two hundred and five" and "a thousand and five". */
function readMultiple(tokens, index) {
  const hasFactor = isPlainNumber(tokens[index], 1, 19) && tokens[index + 1]?.type === 'multiplier';
  const multiplierIndex = hasFactor ? index + 1 : index;
  if (tokens[multiplierIndex].type !== 'multiplier') return null;

  const base = (hasFactor ? tokens[index].value : 1) * tokens[multiplierIndex].value;
  const remainderIndex = multiplierIndex + (tokens[multiplierIndex + 1]?.text === 'and' ? 2 : 1);
  const remainder =
    (base >= 1000 && remainderIndex < tokens.length && readMultiple(tokens, remainderIndex)) ||
    readBelowHundred(tokens, remainderIndex);
  if (remainder) return joinParts(base, remainder);
  // "Five by five hundred" can be five by five at a hundred.
  const parts =
    hasFactor && hasType(tokens[index - 1], ['by', 'of']) ? [tokens[index].value, 100] : undefined;
  return { value: base, endIndex: multiplierIndex + 1, parts };
}

/** "Three oh five", "one three five" and "two two five". */
function readDigitSequence(tokens, index) {
  const [first, second, third] = [tokens[index], tokens[index + 1], tokens[index + 2]];
  if (!isPlainNumber(first, 1, 9)) return null;
  if (isZero(second) && isPlainNumber(third, 0, 9)) {
    return { value: first.value * 100 + third.value, endIndex: index + 3 };
  }
  const isWholeRun = !isNumber(tokens[index - 1]) && !hasType(tokens[index - 1], ['for', 'of']);
  const endsLikeWeight = isZero(third) || (isDigitWord(third) && third.value === 5);
  if (!isWholeRun || !first.isWord || first.value > 4 || !isDigitWord(second) || !endsLikeWeight) {
    return null;
  }
  return { value: first.value * 100 + second.value * 10 + (third.value ?? 0), endIndex: index + 3 };
}

/** Numerals such as "2 65" are one weight only where the words around them leave no other reading. */
function isSplitWeight(tokens, index, endIndex) {
  const previous = tokens[index - 1];
  if (previous?.type === 'at') return true;
  if (tokens[index].value > 4 || hasType(previous, ['set', 'of', 'by', 'effort'])) return false;
  // "2 25 for 5", and "2 25 5 reps", where the 25 is too large to be in a list of reps.
  const isLinked = hasType(tokens[endIndex], ['for', 'by']);
  const isBeforeReps = isLinked
    ? isPlainNumber(tokens[endIndex + 1], 1, MAX_USUAL_REPS)
    : !isNumber(previous) &&
      tokens[index + 1].value >= 20 &&
      isPlainNumber(tokens[endIndex], 1, 12);
  return (
    (isBeforeReps && previous?.type !== 'for') ||
    (previous?.type === 'reps' && !isNumber(tokens[endIndex]))
  );
}

/** "Two twenty-five" and "one fifteen". */
function readCompound(tokens, index) {
  const first = tokens[index];
  if (!isPlainNumber(first, 1, 9) || !Number.isInteger(first.value) || first.isPlural) return null;
  const remainder = readBelowHundred(tokens, index + 1);
  if (!remainder || remainder.value < 10) return null;

  const next = tokens[remainder.endIndex];
  const isSpelledOut = first.isWord && tokens[index + 1].isWord;
  // "Eight ten twelve" and "three twelve reps" are separate small numbers.
  const isList = first.value >= 5 && remainder.value < 20 && isPlainNumber(next, 10, 20);
  if (isList || (next?.type === 'reps' && remainder.value <= 20)) return null;
  // "Two twenty-fives" are dumbbells, and "seventy for eight eighty for six" is two sets.
  const isPair = first.value === 2 && tokens[remainder.endIndex - 1].isPlural;
  const endsSet =
    first.value >= 5 && [tokens[index - 1], next].every((token) => hasType(token, ['for', 'by']));
  if (isPair || endsSet) return null;
  if (!isSpelledOut && !isSplitWeight(tokens, index, remainder.endIndex)) return null;

  const compound = joinParts(first.value * 100, remainder);
  return {
    value: compound.value,
    endIndex: compound.endIndex,
    parts: hasType(next, ['reps', 'sets']) ? compound.parts : [first.value, remainder.value],
    isGuess: first.isGuess || (!first.isWord && tokens[index - 1]?.type !== 'at'),
  };
}

/** "And a half", "point five" and "point two five". */
function readFraction(tokens, index) {
  if (tokens[index]?.type === 'fraction') {
    return { value: tokens[index].value, endIndex: index + 1 };
  }
  if (tokens[index]?.type !== 'point') return null;
  const digits = readBelowHundred(tokens, index + 1);
  if (!digits || !Number.isInteger(digits.value)) return null;
  const isQuarter = [2, 7].includes(digits.value) && tokens[digits.endIndex]?.value === 5;
  return isQuarter
    ? { value: Number(`0.${digits.value}5`), endIndex: digits.endIndex + 1 }
    : { value: Number(`0.${digits.value}`), endIndex: digits.endIndex };
}

function readWholeNumber(tokens, index) {
  return (
    readMultiple(tokens, index) ??
    readDigitSequence(tokens, index) ??
    readCompound(tokens, index) ??
    readBelowHundred(tokens, index) ?? { value: tokens[index].value, endIndex: index + 1 }
  );
}

/** Joins the tokens that spell one number into a single `number` token. */
export function readNumbers(tokens) {
  const result = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    if (token.role || !hasType(token, ['number', 'multiplier'])) {
      result.push(token);
      index += 1;
      continue;
    }
    const whole = readWholeNumber(tokens, index);
    const fraction = readFraction(tokens, whole.endIndex);
    const endIndex = (fraction ?? whole).endIndex;
    result.push({
      type: 'number',
      text: token.text,
      value: whole.value + (fraction?.value ?? 0),
      parts: fraction ? undefined : (whole.parts ?? token.parts),
      isPlural: tokens[endIndex - 1].isPlural,
      isGuess: whole.isGuess || token.isGuess,
    });
    index = endIndex;
  }
  return result;
}

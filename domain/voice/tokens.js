/**
 * The stages pass on a list of tokens `{ type, text }`. A `number` token gains fields as it goes:
 * - `value`, `isPlural` ("the 35s"), `parts` (two numbers that its words could also mean);
 * - `role` (`setCount`, `reps` or `weight`), `unit`, `isLabelled` (a word stated the role);
 * - `direction` (1 or -1 if it changes the previous value, as in "up 10");
 * - `link`, `boundary`: see numbers/linkNumbers.js;
 * - `isUnlinked` (only its size gave it the role `reps`);
 * - `isGuess`, `canSwap`: its value or role may be wrong, which becomes a blocking warning.
 */

/** No lifter means more reps than this without saying "reps". */
export const MAX_USUAL_REPS = 30;
/** No lifter means more sets than this without saying "sets". */
export const MAX_USUAL_SETS = 6;

export const MAX_EFFORT_RATING = 10;

export const LINK_TYPES = ['at', 'for', 'by', 'of'];
export const BOUNDARY_TYPES = ['comma', 'then', 'setMarker'];

/** Tests the type of `token`, which is undefined beyond either end of a token list. */
export function hasType(token, types) {
  return token !== undefined && types.includes(token.type);
}

export function isNumber(token) {
  return token !== undefined && token.type === 'number';
}

export function countNumbers(tokens) {
  return tokens.filter(isNumber).length;
}

/** Tests whether enough numbers for a set precede `index`. */
export function followsWholeSet(tokens, index) {
  return countNumbers(tokens.slice(0, index)) >= 2;
}

/** Tests whether a number without a label can only be a weight. */
export function isWeightLike({ value }) {
  return value > MAX_USUAL_REPS || !Number.isInteger(value);
}

/** Returns a unit that labels no number, as in "I mean kilos" and "225 for 5, in pounds". */
export function findLoneUnit(tokens) {
  return tokens.find((token) => hasType(token, ['lb', 'kg']))?.type;
}

/** Returns the index of the first token from `startIndex` whose type is not in `skippedTypes`. */
export function skipTokens(tokens, startIndex, skippedTypes, step = 1) {
  let index = startIndex;
  while (hasType(tokens[index], skippedTypes)) index += step;
  return index;
}

/** Returns the nearest token before `index` whose type is not in `skippedTypes`. */
export function findPrevious(tokens, index, skippedTypes = ['filler']) {
  return tokens[skipTokens(tokens, index - 1, skippedTypes, -1)];
}

/** Returns the nearest token after `index` whose type is not in `skippedTypes`. */
export function findNext(tokens, index, skippedTypes = ['filler']) {
  return tokens[skipTokens(tokens, index + 1, skippedTypes)];
}

/** Tests whether the token at `index` is a tag on the numbers ("135 for 5, front"), not part of a sentence. */
export function isTrailingTag(tokens, index) {
  const endsPhrase = index === tokens.length - 1 || hasType(tokens[index + 1], BOUNDARY_TYPES);
  return endsPhrase && isNumber(findPrevious(tokens, index, ['comma']));
}

/** Returns the last index from `startIndex` to before `endIndex` that passes `predicate`, or -1. */
export function findLastIndex(tokens, predicate, startIndex = 0, endIndex = tokens.length) {
  for (let index = endIndex - 1; index >= startIndex; index -= 1) {
    if (predicate(tokens[index])) return index;
  }
  return -1;
}

/** Returns the first result of `rule(tokens, index)` that is not null, or else null. */
export function applyFirstRule(rules, tokens, index) {
  for (const rule of rules) {
    const result = rule(tokens, index);
    if (result !== null) return result;
  }
  return null;
}

export function includesType(tokens, types) {
  return tokens.some((token) => types.includes(token.type));
}

/** Splits `items` into groups, starting a new group at each item for which `startsGroup` holds. */
export function splitBefore(items, startsGroup) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || startsGroup(item, index)) groups.push([]);
    groups[groups.length - 1].push(item);
  });
  return groups;
}

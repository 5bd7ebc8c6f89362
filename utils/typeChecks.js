export const isText = (value) => typeof value === 'string';

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isListOf = (value, isItem) => Array.isArray(value) && value.every(isItem);

/** Tells whether `value` is null or undefined, or else passes `isValid`. */
export const isAbsentOr = (value, isValid) =>
  value === null || value === undefined || isValid(value);

import { getNameKey, normalizeName, splitWords } from '../exercise/normalizeName';

/** Returns `text` in lower case, without accents or punctuation, for a lookup in a word table. */
export function toLookupKey(text) {
  return splitWords(text).join(' ');
}

/** Returns the key of an exercise name in a file. It ignores only letter case and spacing. */
export function toSourceKey(name) {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns the key of `name` in the exercise index, which also ignores spelling and word order. */
export function toIndexKey(name) {
  return getNameKey(normalizeName(name));
}

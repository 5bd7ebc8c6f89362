import { splitWords } from '../exercise/normalizeName';

/** Returns `text` in lower case, without accents or punctuation, for a lookup in a word table. */
export function toLookupKey(text) {
  return splitWords(text).join(' ');
}

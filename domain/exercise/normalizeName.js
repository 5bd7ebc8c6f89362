import { createPhraseTable, listPhraseEntries, matchPhrase } from '../../utils/phraseTable';
import { NAME_SPELLINGS, NAME_STOP_WORDS } from './nameSpellings';

const SPELLING_TABLE = createPhraseTable(listPhraseEntries(NAME_SPELLINGS));
const PLURAL_ES_SUFFIXES = ['sses', 'ches', 'shes'];

const PLURAL_ENDING = /.[^s\d]s$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
// ASCII punctuation, white space and Unicode's general punctuation. Letters of any script remain.
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;

/** Lowercases `text` and removes its accents and apostrophes. */
export function foldText(text) {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replace(APOSTROPHES, '');
}

/** Returns the folded words of `text`, without punctuation. */
export function splitWords(text) {
  return foldText(text).split(WORD_SEPARATORS).filter(Boolean);
}

export function singularizeWord(word) {
  // The exercise "21s" is not the number 21.
  if (!word.endsWith('s') || !PLURAL_ENDING.test(word)) return word;
  return word.slice(0, PLURAL_ES_SUFFIXES.some((suffix) => word.endsWith(suffix)) ? -2 : -1);
}

/** Returns the canonical `words` for the spelling at `index`, and the `length` of that spelling. */
function readNameSpelling(singularWords, index) {
  const match = matchPhrase(SPELLING_TABLE, singularWords, index);
  return match
    ? { words: match.value.split(' '), length: match.length }
    : { words: [singularWords[index]], length: 1 };
}

/** Returns the canonical words of an exercise name: "DB Skull-Crushers" gives dumbbell, skullcrusher. */
export function normalizeName(name) {
  const singularWords = splitWords(name).map(singularizeWord);
  const nameWords = [];
  for (let index = 0; index < singularWords.length;) {
    const { words, length } = readNameSpelling(singularWords, index);
    nameWords.push(...words);
    index += length;
  }
  return nameWords.filter((word) => !NAME_STOP_WORDS.has(word));
}

/** Returns a key that is equal for names with the same canonical words, in any order. */
export function getNameKey(nameWords) {
  return [...new Set(nameWords)].sort().join(' ');
}

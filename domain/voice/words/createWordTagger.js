import { createPhraseTable, listPhraseEntries, matchPhrase } from '../../../utils/phraseTable';
import { NAME_SPELLINGS } from '../../exercise/nameSpellings';
import { normalizeName, singularizeWord } from '../../exercise/normalizeName';
import { UNTRACKED_EQUIPMENT, UNTRACKED_MOVEMENTS } from '../../exercise/untrackedNames';
import { COMMON_SUFFIXES, COMMON_WORDS } from '../vocabulary/commonWords';
import { GRAMMAR_PHRASES } from '../vocabulary/grammarPhrases';
import {
  BARBELL_PHRASES,
  BODY_PARTS,
  MOVEMENT_WORDS,
  STYLE_PHRASES,
  VARIATION_WORDS,
} from '../vocabulary/nameWords';
import {
  APPROXIMATE_SET_COUNT_WORDS,
  FRACTION_WORDS,
  MULTIPLIER_WORDS,
  NUMBER_WORDS,
  PLURAL_NUMBER_WORDS,
  PLURAL_REP_COUNT_WORDS,
  REP_COUNT_WORDS,
  REPETITION_WORDS,
} from '../vocabulary/numberWords';
import { NAME_SOUND_ALIKES } from '../vocabulary/soundAlikes';
import { listNumberSpellings } from './listNumberSpellings';
import { isNumeral, splitTranscript } from './splitTranscript';

function listValueEntries(valuesByPhrase, fields) {
  return Object.entries(valuesByPhrase).map(([phrase, value]) => [phrase, { ...fields, value }]);
}

const GRAMMAR_TABLE = createPhraseTable([
  ...listPhraseEntries(GRAMMAR_PHRASES).map(([phrase, type]) => [phrase, { type }]),
  ...listValueEntries(NUMBER_WORDS, { type: 'number', isWord: true }),
  ...listValueEntries(PLURAL_NUMBER_WORDS, { type: 'number', isWord: true, isPlural: true }),
  ...listValueEntries(MULTIPLIER_WORDS, { type: 'multiplier' }),
  ...listValueEntries(FRACTION_WORDS, { type: 'fraction' }),
  ...listValueEntries(REP_COUNT_WORDS, { type: 'number', role: 'reps' }),
  ...listValueEntries(PLURAL_REP_COUNT_WORDS, {
    type: 'number',
    role: 'reps',
    followsSetCount: true,
  }),
  ...listValueEntries(APPROXIMATE_SET_COUNT_WORDS, {
    type: 'number',
    role: 'setCount',
    isGuess: true,
  }),
  ...listValueEntries(REPETITION_WORDS, { type: 'number', role: 'times' }),
]);

const COMMON_WORD_SET = new Set(COMMON_WORDS);
const NUMBER_WORD_SET = new Set(Object.keys(NUMBER_WORDS));

/** Phrases that can be part of a name, besides the names of the lifter's exercises. */
const GENERAL_NAME_PHRASES = [
  ...[NAME_SPELLINGS, UNTRACKED_EQUIPMENT, UNTRACKED_MOVEMENTS].flatMap((lists) =>
    Object.values(lists).flat(),
  ),
  ...Object.keys(NAME_SPELLINGS),
  ...BARBELL_PHRASES,
  ...BODY_PARTS,
  ...MOVEMENT_WORDS,
  ...STYLE_PHRASES,
  ...VARIATION_WORDS,
];

/** "Twenty ones" keeps its plural, so that an exercise of that name does not hide the number 21. */
function singularizeSpokenWord(word) {
  const singularWord = singularizeWord(word);
  return singularWord !== word && NUMBER_WORD_SET.has(singularWord) ? word : singularWord;
}

function createNameEntry(phrase, name, fields) {
  const key = splitTranscript(phrase).map(singularizeSpokenWord).join(' ');
  return [key, { type: 'name', words: normalizeName(name), isGuess: false, ...fields }];
}

/** The longer match wins. A custom exercise such as "Triple" wins a tie, as a guess, if it leads a set. */
function chooseMatch(nameMatch, grammarMatch, leadsSet) {
  if (!nameMatch || !grammarMatch) return nameMatch ?? grammarMatch;
  if (nameMatch.length === grammarMatch.length && nameMatch.value.isCustom && leadsSet) {
    return { ...nameMatch, value: { ...nameMatch.value, isGuess: true } };
  }
  return nameMatch.length > grammarMatch.length ? nameMatch : grammarMatch;
}

function tagNumeral(word) {
  if (word.includes(':')) {
    // Recognisers write "two twenty-five" as 2:25, and "at eight" as "at 8:00".
    const [hours, minutes] = word.split(':').map(Number);
    if (minutes === 0) return { type: 'number', value: hours };
    return { type: 'number', value: hours * 100 + minutes, parts: [hours, minutes] };
  }
  const isPlural = word.endsWith('s');
  const value = Number(isPlural ? word.slice(0, -1) : word);
  return Number.isNaN(value) ? { type: 'common' } : { type: 'number', value, isPlural };
}

/**
 * Returns `tagWords(words)`, which groups words into tokens `{ type, text, ... }`. The types are
 * the keys of GRAMMAR_PHRASES and `number`, `multiplier`, `fraction`, `name`, `common`, `unknown`.
 */
export function createWordTagger(exercises) {
  const names = exercises.flatMap(({ name, aliases }) => [name, ...aliases]);
  const customNames = new Set(exercises.filter(({ isCustom }) => isCustom).map(({ name }) => name));
  const nameEntries = [
    ...listPhraseEntries(NAME_SOUND_ALIKES).map(([phrase, name]) =>
      createNameEntry(phrase, name, { isGuess: true }),
    ),
    ...GENERAL_NAME_PHRASES.map((name) => createNameEntry(name, name)),
    ...names.flatMap((name) =>
      listNumberSpellings(name).map((phrase) => createNameEntry(phrase, name)),
    ),
    ...names.map((name) => createNameEntry(name, name, { isCustom: customNames.has(name) })),
    // An alias such as "225" would hide the number.
  ].filter(([key]) => Number.isNaN(Number(key)));
  const nameTable = createPhraseTable(nameEntries);
  const nameWords = new Set(nameEntries.flatMap(([, { words }]) => words));

  function tagSingleWord(word, singularWord) {
    if (isNumeral(word)) return tagNumeral(word);
    if (COMMON_WORD_SET.has(word)) return { type: 'common' };
    if (nameWords.has(singularWord)) return { type: 'name', words: [singularWord] };
    if (COMMON_SUFFIXES.some((suffix) => word.endsWith(suffix))) return { type: 'common' };
    return { type: 'unknown', words: [singularWord] };
  }

  return function tagWords(words) {
    const singularWords = words.map(singularizeSpokenWord);
    const tokens = [];
    for (let index = 0; index < words.length;) {
      const grammarMatch = matchPhrase(GRAMMAR_TABLE, words, index);
      const nameMatch = matchPhrase(nameTable, singularWords, index);
      const leadsSet = index === 0 && words.length > 2;
      const match = chooseMatch(nameMatch, grammarMatch, leadsSet);
      const length = match?.length ?? 1;
      const text = length === 1 ? words[index] : words.slice(index, index + length).join(' ');
      tokens.push({ ...(match?.value ?? tagSingleWord(text, singularWords[index])), text });
      index += length;
    }
    return tokens;
  };
}

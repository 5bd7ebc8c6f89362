import Fuse from 'fuse.js';

import { createExerciseIndex } from '../../exercise/createExerciseIndex';
import { findUntrackedKindOfWords } from '../../exercise/findUntrackedKind';
import { normalizeName } from '../../exercise/normalizeName';
import { BARBELL_PHRASES, BODY_PARTS, STYLE_PHRASES } from '../vocabulary/nameWords';
import { getSoundKey } from '../words/getSoundKey';

const FUSE_OPTIONS = { threshold: 0.34, ignoreLocation: true };
const MIN_SOUND_KEY_LENGTH = 3;
const MIN_MISSPELLED_WORD_LENGTH = 4;
const MAX_MISSPELLED_WORD_LENGTH = 16;
const MAX_NAME_WORD_COUNT = 6;

const STYLES = STYLE_PHRASES.map(normalizeName);
const BARS = BARBELL_PHRASES.map(normalizeName);

function containsPhrase(words, phraseWords) {
  return phraseWords.every((word) => words.includes(word));
}

function removePhrases(words, phrases) {
  const removedWords = phrases.filter((phrase) => containsPhrase(words, phrase)).flat();
  return words.filter((word) => !removedWords.includes(word));
}

/** Tests whether `words` only describe how a lift was done, or with which free weight. */
export function isStyleOnly(words) {
  return removePhrases(words, [...STYLES, ...BARS, ['barbell'], ['dumbbell']]).length === 0;
}

export function isBodyPartOnly(words) {
  return words.every((word) => BODY_PARTS.has(word));
}

/** Lists `words` without one style, without all styles, and with a special bar as "barbell". */
function listSimplerNames(words) {
  const styles = STYLES.filter((style) => containsPhrase(words, style));
  const names = [
    ...styles.map((style) => removePhrases(words, [style])),
    removePhrases(words, styles),
  ];
  if (!BARS.some((bar) => containsPhrase(words, bar))) return names;
  return [...names, ...[words, ...names].map((name) => [...removePhrases(name, BARS), 'barbell'])];
}

/** Returns the functions that match canonical name words against `exercises`. */
export function createNameMatcher(exercises) {
  const index = createExerciseIndex(exercises);
  const wordsBySoundKey = new Map(
    [...index.names].reverse().map(({ words }) => [getSoundKey(words.join('')), words]),
  );
  const vocabulary = [...new Set(index.names.flatMap(({ words }) => words))];
  const wordsByWordSound = new Map(
    [...vocabulary].reverse().map((word) => [getSoundKey(word), word]),
  );
  const fuse = new Fuse(vocabulary, FUSE_OPTIONS);

  /** Returns the exercises that `words` name. A machine or cable name matches no free-weight exercise. */
  function findCandidates(words) {
    const candidates = index.findCandidates(words);
    if (candidates.length > 0 || findUntrackedKindOfWords(words)) return candidates;
    for (const simplerWords of listSimplerNames(words)) {
      const simplerCandidates = index.findCandidates(simplerWords);
      if (simplerCandidates.length > 0) return simplerCandidates;
    }
    return [];
  }

  function findSoundAlike(text, valuesBySoundKey) {
    const soundKey = getSoundKey(text);
    return soundKey.length >= MIN_SOUND_KEY_LENGTH ? valuesBySoundKey.get(soundKey) : undefined;
  }

  function findSimilarSpelling(word) {
    if (word.length < MIN_MISSPELLED_WORD_LENGTH || word.length > MAX_MISSPELLED_WORD_LENGTH) {
      return undefined;
    }
    // Fuse also matches substrings, so the first letters and the lengths are compared as well.
    const isSimilar = ({ item }) => item[0] === word[0] && Math.abs(item.length - word.length) <= 1;
    return fuse.search(word).find(isSimilar)?.item;
  }

  /** Returns the name that `words` sound or look like, given its `unknownWords`, or null. */
  function guessName(words, unknownWords) {
    if (words.length > MAX_NAME_WORD_COUNT || findUntrackedKindOfWords(words)) return null;
    const soundAlikeName = findSoundAlike(words.join(''), wordsBySoundKey);
    if (soundAlikeName) return soundAlikeName;
    if (unknownWords.length > 2) return null;

    const guessedWords = words.map((word) =>
      unknownWords.includes(word)
        ? (findSoundAlike(word, wordsByWordSound) ?? findSimilarSpelling(word) ?? word)
        : word,
    );
    if (findCandidates(guessedWords).length > 0) return guessedWords;
    // "Skull crushes" is one word in the catalog.
    const joinedWord = words.length === 2 ? findSimilarSpelling(words.join('')) : undefined;
    return joinedWord && findCandidates([joinedWord]).length > 0 ? [joinedWord] : null;
  }

  return { findCandidates, guessName };
}

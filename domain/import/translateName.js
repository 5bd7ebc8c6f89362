import { createPhraseTable, matchPhrase } from '../../utils/phraseTable';
import { splitWords } from '../exercise/normalizeName';
import { FOREIGN_STOP_WORDS, NAME_TRANSLATIONS } from './nameTranslations';

function listContentWords(text) {
  return splitWords(text.normalize('NFKC')).filter((word) => !FOREIGN_STOP_WORDS.has(word));
}

const TRANSLATION_TABLE = createPhraseTable(
  Object.entries(NAME_TRANSLATIONS).flatMap(([english, phrases]) =>
    phrases.split(', ').map((phrase) => [listContentWords(phrase).join(' '), english]),
  ),
);

/**
 * Replaces the known foreign phrases of `name` with English ones and keeps every other word, so a
 * variation never reads as the lift that it varies. A name with no such phrase is returned as it is.
 */
export function translateName(name) {
  const words = listContentWords(name);
  const englishWords = [];
  let isTranslated = false;
  for (let index = 0; index < words.length;) {
    const match = matchPhrase(TRANSLATION_TABLE, words, index);
    englishWords.push(match?.value ?? words[index]);
    isTranslated ||= match !== null;
    index += match?.length ?? 1;
  }
  return isTranslated ? englishWords.join(' ') : name;
}

import { createPhraseTable, matchPhrase } from '../../../utils/phraseTable';
import { NUMBER_WORDS } from '../vocabulary/numberWords';
import { splitTranscript } from './splitTranscript';

const WORDS_BY_VALUE = new Map(
  Object.entries(NUMBER_WORDS)
    .reverse()
    .map(([word, value]) => [value, word]),
);

function spellNumber(value) {
  const units = value % 10;
  return WORDS_BY_VALUE.get(value) ?? `${spellNumber(value - units)} ${spellNumber(units)}`;
}

/** Lists groups of equivalent spellings: of `value`, of its plural, and of `value` plus a half. */
function listSpellingGroups(value) {
  const words = spellNumber(value);
  return [
    [`${value}`, words],
    [`${value}s`, `${words}s`],
    [`${value}.5`, `${value} and a half`, `${words} and a half`, `${words} point five`],
  ];
}

const SPELLING_TABLE = createPhraseTable(
  Array.from({ length: 99 }, (_, index) => listSpellingGroups(index + 1))
    .flat()
    .flatMap((group) => group.map((spelling) => [spelling, group])),
);

/** Lists the ways to write `name` with its first number in digits or in words: "3-Point Row", "three point row". */
export function listNumberSpellings(name) {
  const words = splitTranscript(name);
  for (let index = 0; index < words.length; index += 1) {
    const match = matchPhrase(SPELLING_TABLE, words, index);
    if (!match) continue;
    const [before, after] = [words.slice(0, index), words.slice(index + match.length)];
    return match.value.map((spelling) => [...before, spelling, ...after].join(' '));
  }
  return [];
}

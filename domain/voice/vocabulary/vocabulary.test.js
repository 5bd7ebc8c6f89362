import { splitTranscript } from '../words/splitTranscript';
import { COMMAND_FILLERS, COMMAND_PHRASES } from './commandPhrases';
import { COMMON_WORDS } from './commonWords';
import { GRAMMAR_PHRASES } from './grammarPhrases';

const grammarPhrases = Object.values(GRAMMAR_PHRASES).flat();
const commandPhrases = Object.values(COMMAND_PHRASES).flat();

function listDuplicates(phrases) {
  return phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index);
}

test('a phrase has one token type', () => {
  expect(listDuplicates([...grammarPhrases, ...COMMON_WORDS])).toEqual([]);
});

test('a phrase has one command', () => {
  expect(listDuplicates(commandPhrases)).toEqual([]);
});

test('every phrase is spelled as the transcript is after splitting', () => {
  const phrases = [...grammarPhrases, ...commandPhrases, ...COMMON_WORDS];
  expect(phrases.filter((phrase) => splitTranscript(phrase).join(' ') !== phrase)).toEqual([]);
});

test('no command contains a word that is removed before the comparison', () => {
  const hasFiller = (phrase) => phrase.split(' ').some((word) => COMMAND_FILLERS.has(word));
  expect(commandPhrases.filter(hasFiller)).toEqual([]);
});

import { createPhraseTable, listPhraseEntries, matchPhrase } from '../../../utils/phraseTable';
import {
  COMMAND_FILLERS,
  COMMAND_PHRASES,
  OTHER_PERSON_WORDS,
  QUESTION_OPENERS,
  QUESTION_TOPICS,
} from '../vocabulary/commandPhrases';

const COMMANDS_BY_PHRASE = new Map(listPhraseEntries(COMMAND_PHRASES));
const TOPIC_TABLE = createPhraseTable(listPhraseEntries(QUESTION_TOPICS));
const MAX_QUESTION_WORD_COUNT = 12;

/** Returns the command that all of `words` spell, or null. */
export function readCommand(words) {
  return (
    COMMANDS_BY_PHRASE.get(words.filter((word) => !COMMAND_FILLERS.has(word)).join(' ')) ?? null
  );
}

/** Returns the command that answers a question such as "what's my bench record", or null. */
export function readQuestion(words) {
  if (!QUESTION_OPENERS.has(words.find((word) => !COMMAND_FILLERS.has(word)))) return null;
  const asksOtherPerson = words.some(
    (word, index) =>
      OTHER_PERSON_WORDS.has(word) || (word === 'you' && ['do', 'did'].includes(words[index - 1])),
  );
  if (asksOtherPerson || words.length > MAX_QUESTION_WORD_COUNT) return null;
  const topics = words.map((_, index) => matchPhrase(TOPIC_TABLE, words, index)?.value);
  return Object.keys(QUESTION_TOPICS).find((command) => topics.includes(command)) ?? null;
}

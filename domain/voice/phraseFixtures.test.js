import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { createParserContext, gradeResult, readPhrases } from '../../test/support/scorePhrases';
import { createTranscriptParser } from './createTranscriptParser';

const parseTranscript = createTranscriptParser(EXERCISE_CATALOG);

function gradePhrase({ transcript, context, expected }) {
  return gradeResult(parseTranscript(transcript, createParserContext(context)), expected);
}

describe('supported forms', () => {
  test.each(readPhrases('forms.jsonl'))('$category: "$transcript"', (phrase) => {
    // A repaired mishearing may be flagged as a guess.
    const grades = phrase.category === 'recogniser-spelling' ? ['exact', 'flagged'] : ['exact'];
    expect(grades).toContain(gradePhrase(phrase));
  });
});

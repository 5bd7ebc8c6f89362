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

describe.each(['blind-1.jsonl', 'blind-2.jsonl', 'blind-3.jsonl'])('%s', (fileName) => {
  const phrases = readPhrases(fileName).map((phrase) => ({
    ...phrase,
    grade: gradePhrase(phrase),
  }));

  function listTranscripts(grades) {
    return phrases
      .filter(({ grade }) => grades.includes(grade))
      .map(({ transcript }) => transcript);
  }

  test('no phrase is read wrongly', () => {
    expect(listTranscripts(['blocked', 'silentlyWrong'])).toEqual([]);
  });

  test('at most 3% of the phrases are right but flagged', () => {
    expect(listTranscripts(['flagged']).length / phrases.length).toBeLessThanOrEqual(0.03);
  });
});

import { createContextAfter, parsePhrase } from '../../test/support/parsePhrase';
import { isBlockingWarning } from './isBlockingWarning';
import { isDeliberateSpeech } from './isDeliberateSpeech';
import { PHRASE_EXAMPLES } from './phraseExamples';

const context = createContextAfter('Squat', 5, 225);

describe.each(PHRASE_EXAMPLES.flatMap(({ examples }) => examples))('"$phrase"', ({ phrase }) => {
  const result = parsePhrase(phrase, context);

  test('is understood, also in hands-free mode', () => {
    expect(isDeliberateSpeech(result)).toBe(true);
  });

  test('has no blocking warning', () => {
    expect((result.warnings ?? []).filter(isBlockingWarning)).toEqual([]);
  });
});

import { isNumber } from '../tokens';
import { createWordTagger } from '../words/createWordTagger';
import { resolveSoundAlikes } from '../words/resolveSoundAlikes';
import { splitTranscript } from '../words/splitTranscript';
import { readNumbers } from './readNumbers';

const tagWords = createWordTagger([]);

test.each([
  ['two twenty-five five', [225, 5]],
  ['twenty one thirty five', [20, 135]],
  ['one oh two point five', [102.5]],
  ['twenty point two five', [20.25]],
  ['one hundred and two and a half', [102.5]],
  ['one three five', [135]],
  ['a buck thirty five', [135]],
  ['one thirty, uh, five', [135]],
  ['eight ten twelve', [8, 10, 12]],
  ['at to 25', [225]],
  ['at 8:00', [8]],
  ['205 for sex', [205, 6]],
  ['3 10 135', [3, 10, 135]],
  ['225,5', [225, 5]],
  ['8,7,5', [8, 7, 5]],
  ['20,5 kg', [20.5]],
  ['80kgx5', [80, 5]],
  ['85 £ 10 reps', [85, 10]],
])('"%s" contains %j', (transcript, expectedValues) => {
  const tokens = readNumbers(resolveSoundAlikes(tagWords(splitTranscript(transcript))));
  expect(tokens.filter(isNumber).map(({ value }) => value)).toEqual(expectedValues);
});

import { parsePhrase } from '../../test/support/parsePhrase';
import { parseAlternatives } from './parseAlternatives';

function chooseTranscript(transcripts) {
  return parseAlternatives(parsePhrase, transcripts, { unit: 'lb' }).transcript;
}

test.each([
  ['the first, when it is valid', ['squat 225 for 5', 'squat 235 for 5'], 0],
  ['a later one, when the first does not parse', ['what a fine day', 'squat 225 for 5'], 1],
  ['a later one, when the first is out of range', ['squat 5 at 2250', 'squat 5 at 225'], 1],
  ['an exact name over a sound-alike', ['hammer girls 35 for 10', 'hammer curls 35 for 10'], 1],
  [
    'an unknown exercise over a different one',
    ['leg press 360 for 10', 'bench press 360 for 10'],
    0,
  ],
  ['cardio over a set', ['ran five miles', 'row five miles for 5'], 0],
  ['one that parses, when none is valid', ['what a fine day', 'squat 225 pounds'], 1],
  ['the first, when none parses', ['what a fine day', 'water fine day'], 0],
])('chooses %s', (_, transcripts, expectedIndex) => {
  expect(chooseTranscript(transcripts)).toBe(transcripts[expectedIndex]);
});

test('no alternatives are an unrecognized transcript', () => {
  expect(parseAlternatives(parsePhrase, [], { unit: 'lb' })).toEqual({
    transcript: '',
    result: { type: 'rejected', reason: 'unrecognized' },
  });
});

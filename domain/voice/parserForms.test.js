import { createContextAfter, formatEntries, parsePhrase } from '../../test/support/parsePhrase';
import { isBlockingWarning } from './isBlockingWarning';

function expectPlainEntries(result, expectedEntries) {
  expect(formatEntries(result)).toBe(expectedEntries);
  expect(result.warnings.filter(isBlockingWarning)).toEqual([]);
}

describe('without history', () => {
  test.each([
    ['squat sets 3 reps 10 weight 135', 'Squat 3x10 135 lb'],
    ['squat set 2 of 3, 10 reps at 135', 'Squat 1x10 135 lb'],
    ['log set 10 reps 135 pounds squat', 'Squat 1x10 135 lb'],
    ['squat 135x3x10', 'Squat 3x10 135 lb'],
    ['squat 3 x 60kg, 10 reps', 'Squat 3x10 60 kg'],
    ['squat 3 triples at 315', 'Squat 3x3 315 lb'],
    ['squat 225 for 5 twice', 'Squat 2x5 225 lb'],
    ['squat 135/155 for 10/8', 'Squat 1x10 135 lb; Squat 1x8 155 lb'],
    ['squat 3 sets at 185: 8, 8, 6', 'Squat 2x8 185 lb; Squat 1x6 185 lb'],
    ['squat 3 sets of 10 at 135, first set was 12', 'Squat 1x12 135 lb; Squat 2x10 135 lb'],
    ['135 for 10 on bench and 225 for 5 on squat', 'Bench Press 1x10 135 lb; Squat 1x5 225 lb'],
    ['done with squats, now bench 185 for 5', 'Bench Press 1x5 185 lb'],
    [
      'squat warm-ups 95 for 5, 135 for 3, then 225 for 5',
      'Squat 1x5 95 lb warm-up; Squat 1x3 135 lb warm-up; Squat 1x5 225 lb',
    ],
    ['squat 135 for 10 warm-up, 225 for 5', 'Squat 1x10 135 lb warm-up; Squat 1x5 225 lb'],
    ['bench the 80s for 10', 'Dumbbell Bench Press 1x10 80 lb'],
    ['bench press with dumbbells, 60 for 10', 'Dumbbell Bench Press 1x10 60 lb'],
    ['curls two 20 kg dumbbells 10 reps', 'Dumbbell Curl 1x10 20 kg'],
    ['low bar squat 315 for 5', 'Squat 1x5 315 lb'],
    ['curls 10 at 25 I mean 30', 'Dumbbell Curl 1x10 30 lb'],
    ['squat 10 at 80 pounds I mean kilos', 'Squat 1x10 80 kg'],
  ])('"%s" is %s', (transcript, expectedEntries) => {
    expectPlainEntries(parsePhrase(transcript), expectedEntries);
  });
});

describe('after a squat of 5 × 225 lb', () => {
  const context = createContextAfter('Squat', 5, 225);

  test.each([
    ['same but 235', 'Squat 1x5 235 lb'],
    ['up 10 for 3', 'Squat 1x3 235 lb'],
    ['20 pounds lighter, same reps', 'Squat 1x5 205 lb'],
    ['dropping down to 185 for 8', 'Squat 1x8 185 lb'],
    ['235 for 3 and again', 'Squat 2x3 235 lb'],
    ['warm-up, the bar for 10', 'Squat 1x10 45 lb warm-up'],
  ])('"%s" is %s', (transcript, expectedEntries) => {
    expectPlainEntries(parsePhrase(transcript, context), expectedEntries);
  });

  test.each([
    'no spotter',
    'nice and clean',
    'ran out of gas',
    'my back hurts',
    'could have done 2 more',
    'tempo 3 1 1',
    ', the last two reps were slow',
    ', 2 more than last week',
    ", that's a 10 pound PR",
    ', next time try 245',
    'then ran 2 miles',
  ])('the remark "%s" changes nothing', (remark) => {
    expectPlainEntries(parsePhrase(`235 for 4 ${remark}`, context), 'Squat 1x4 235 lb');
  });

  test.each([
    'hack squat 200 for 10',
    'zorb squat 200 for 10',
    'zorbs 200 for 10',
    '200 for 10 on the zorb',
    'squat 200 for 10 on the Smith machine',
    'front squat with dumbbells 200 for 10',
    'seated row 200 for 10',
    'chest press 200 for 10',
  ])('"%s" is not logged as another exercise', (transcript) => {
    expect(formatEntries(parsePhrase(transcript, context))).toBe('? 1x10 200 lb');
  });
});

describe('guesses', () => {
  test.each([
    ['squat 104225', 'Squat 1x10 225 lb', 'ambiguousNumbers'],
    ['squat 225 45', 'Squat 1x5 225 lb', 'ambiguousNumbers'],
    ['squat one forty five reps', 'Squat 1x5 140 lb', 'ambiguousNumbers'],
    ['curls eight twenty five', 'Dumbbell Curl 1x8 25 lb', 'ambiguousNumbers'],
    ['squat 8 to 10 reps at 135', 'Squat 1x8 135 lb', 'ambiguousNumbers'],
    ['squat 10x3 at 225', 'Squat 10x3 225 lb', 'ambiguousNumbers'],
    ['squat 45 a side for 10', 'Squat 1x10 45 lb', 'ambiguousNumbers'],
    ['squat 185 for 5, failed the last one', 'Squat 1x5 185 lb', 'unknownWords'],
    ['squat 5 reps at 80%', 'Squat 1x5 ? lb', 'unknownWords'],
    ['goblin squat 45 for 12', 'Goblet Squat 1x12 45 lb', 'fuzzyExercise'],
    ['pulled 405 for 3', 'Deadlift 1x3 405 lb', 'fuzzyExercise'],
    ['shoulder press 135 for 5', 'Overhead Press 1x5 135 lb', 'fuzzyExercise'],
    ['bench and squat 3x5 at 185', 'Squat 3x5 185 lb', 'fuzzyExercise'],
    ['squat 3x10 at 8', 'Squat 3x10 8 lb', 'weightOutlier'],
  ])('"%s" is %s with %s', (transcript, expectedEntries, expectedCode) => {
    const result = parsePhrase(transcript);
    expect(formatEntries(result)).toBe(expectedEntries);
    expect(result.warnings.map(({ code }) => code)).toContain(expectedCode);
  });
});

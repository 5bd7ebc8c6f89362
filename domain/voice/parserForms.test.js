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
    ['squat 135 5r 3s', 'Squat 3x5 135 lb'],
    ['squat 3s 5r 100kg', 'Squat 3x5 100 kg'],
    ['squat s3 r10 w135', 'Squat 3x10 135 lb'],
    ['squat sets: 3 reps: 10 weight: 135', 'Squat 3x10 135 lb'],
    ['2026-03-14 squat 225x5', 'Squat 1x5 225 lb'],
    ['squat 100kg (220lbs) x 5', 'Squat 1x5 100 kg'],
    ['squat 135 including the bar 10 reps', 'Squat 1x10 135 lb'],
    ['squat tripled 275', 'Squat 1x3 275 lb'],
    [
      'squat sixty for ten seventy for eight eighty for six',
      'Squat 1x10 60 lb; Squat 1x8 70 lb; Squat 1x6 80 lb',
    ],
    ['incline bench seat 3 135 for 10', 'Incline Bench Press 1x10 135 lb'],
    ['add 25 pound curls for 10 reps', 'Dumbbell Curl 1x10 25 lb'],
    ['curls with 15 pound weights 10 times', 'Dumbbell Curl 1x10 15 lb'],
    ['curls two 25s for 10', 'Dumbbell Curl 1x10 25 lb'],
    ['curls 2x15kg 3x10', 'Dumbbell Curl 3x10 15 kg'],
    ['two dumbbells 20 kg each shoulder press 10 reps', 'Dumbbell Shoulder Press 1x10 20 kg'],
    ['rows 50 for 10 each arm', 'Dumbbell Row 1x10 50 lb'],
    ['bar curls 65 for 10', 'Barbell Curl 1x10 65 lb'],
    ['C&J 80 kg x 1', 'Clean and Jerk 1x1 80 kg'],
    ['1. bench 135 for 10 2. squat 225 for 5', 'Bench Press 1x10 135 lb; Squat 1x5 225 lb'],
    ['bench: 1) 135 for 2. 2) 155 for 8', 'Bench Press 1x2 135 lb; Bench Press 1x8 155 lb'],
    ['one two three four five squat 275 for 5', 'Squat 1x5 275 lb'],
    ['number one squat 225 for 5', 'Squat 1x5 225 lb'],
    ['curls 30 pounds 10 reps hammer', 'Hammer Curl 1x10 30 lb'],
    ['squat 95 for 5 overhead', 'Overhead Squat 1x5 95 lb'],
    ['curls 25 for 10 times', 'Dumbbell Curl 1x10 25 lb'],
    ['curls 10 reps, 3 sets of 25', 'Dumbbell Curl 3x10 25 lb'],
    ['squat 8 reps 3 times 185', 'Squat 3x8 185 lb'],
    ['squat 185 at 3x8', 'Squat 3x8 185 lb'],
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
    ['reduced weight by 20 pounds, 8 reps', 'Squat 1x8 205 lb'],
    ['was going for 5 but got 4 at 225', 'Squat 1x4 225 lb'],
    ['I could only get 4', 'Squat 1x4 225 lb'],
    ['got 4 out of 5', 'Squat 1x4 225 lb'],
    ['got 8 out of 10', 'Squat 1x8 225 lb'],
    ['8 reps, up from 6', 'Squat 1x8 225 lb'],
    ['Alexa ask gym buddy to log 5 reps at 200 pounds', 'Squat 1x5 200 lb'],
    ['3 out of 5 sets of 10 at 185', 'Squat 3x10 185 lb'],
    ['185 for 8, calves', 'Calf Raise 1x8 185 lb'],
    ['bench 225 for 5, incline next', 'Bench Press 1x5 225 lb'],
    ['Zorb, log 185 for 8', 'Squat 1x8 185 lb'],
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
    'it was an 8',
    'effort 8/10',
    ', 8 out of 10',
    ', had 2 more',
    '2:00 rest',
    'tempo 3010',
    'bodyweight 180',
    'for exercise 2',
    'on 3/14',
    'sluggish',
    'with wraps',
    'in the squat rack',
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
    'chest 200 for 10',
    'log 200 for 10 in zorbs',
    '200 for 10 for zorbs',
    '200 for 10 doing zorbs',
    'zorbs, log 200 for 10',
    '200 for 10 with cables',
    '200 for 10, front',
    '200 for 10 on legs',
  ])('"%s" is not logged as another exercise', (transcript) => {
    expect(formatEntries(parsePhrase(transcript, context))).toBe('? 1x10 200 lb');
  });

  test.each([
    'is 225 for 5 good',
    'did I do 225 for 5',
    'was that 225 for 5',
    'I usually do 225 for 5',
    'give me a workout with 3 sets of 10',
    'calculate my 1RM for 225 for 5',
    '3 out of 5 sets done',
    '3 of 5 sets done',
  ])('"%s" is not a set', (transcript) => {
    expect(parsePhrase(transcript, context)).toEqual({ type: 'rejected', reason: 'unrecognized' });
  });

  test('a weight added to the bar leaves the total unsaid', () => {
    expect(parsePhrase('bar plus 50 for 10', context)).toMatchObject({
      type: 'rejected',
      reason: 'plates',
    });
  });

  test.each([
    ['same again', true],
    ['squats again', true],
    ['same but 235', false],
    ['225 for 5', false],
  ])('"%s" has isRepeat %s', (transcript, isRepeat) => {
    expect(parsePhrase(transcript, context).isRepeat).toBe(isRepeat);
  });

  test('a relative correction is converted to the unit of the set', () => {
    expect(parsePhrase('actually 5 kg more', context).changes).toEqual({ weight: 236.02 });
  });

  test('a command can start with the name of an assistant', () => {
    expect(parsePhrase('hey Siri finish workout', context).command).toBe('finishWorkout');
  });
});

describe('set counts', () => {
  test.each([
    ['135 for 10 then 2 sets of 8', 'Squat 1x10 135 lb; Squat 2x8 135 lb'],
    ['135 for 10 then 155 for 8 twice', 'Squat 1x10 135 lb; Squat 2x8 155 lb'],
    ['135 for 10 twice then 155 for 8', 'Squat 2x10 135 lb; Squat 1x8 155 lb'],
    ['185 for 2 sets of 8 and one of 6', 'Squat 2x8 185 lb; Squat 1x6 185 lb'],
    ['2 sets of 10 at 135 and a set of 8', 'Squat 2x10 135 lb; Squat 1x8 135 lb'],
    ['3 sets at 135, 2 of 8 and 1 of 6', 'Squat 2x8 135 lb; Squat 1x6 135 lb'],
    ['2 sets: 135x10, 155x8', 'Squat 1x10 135 lb; Squat 1x8 155 lb'],
    ['10, 10, 6 at 135, 3 sets', 'Squat 2x10 135 lb; Squat 1x6 135 lb'],
    ['4 sets of 10, first two at 135, last two at 155', 'Squat 2x10 135 lb; Squat 2x10 155 lb'],
    ['3 sets of 10 at 135, the last two were 8', 'Squat 1x10 135 lb; Squat 2x8 135 lb'],
    ['2 sets first at 135 second at 155 all 8 reps', 'Squat 1x8 135 lb; Squat 1x8 155 lb'],
    ['135 for 8, 8', 'Squat 2x8 135 lb'],
  ])('"squat %s" is %s', (sets, expectedEntries) => {
    expectPlainEntries(parsePhrase(`squat ${sets}`), expectedEntries);
  });
});

import { createContextAfter, formatEntries, parsePhrase } from '../../test/support/parsePhrase';

function expectGuess(result, expectedEntries, expectedCode) {
  expect(formatEntries(result)).toBe(expectedEntries);
  expect(result.warnings.map(({ code }) => code)).toContain(expectedCode);
}

describe('without history', () => {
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
    ['squat 135 for 10, 10 reps', 'Squat 1x10 135 lb', 'ambiguousNumbers'],
    ['squat 135, 135 pounds, 10 reps', 'Squat 1x10 135 lb', 'ambiguousNumbers'],
    ['squat 225/5/3', 'Squat 1x5 225 lb; Squat 1x3 225 lb', 'ambiguousNumbers'],
    ['squat 2 25 5 reps', 'Squat 1x5 225 lb', 'ambiguousNumbers'],
    ['squat a couple sets of 10 at 135', 'Squat 2x10 135 lb', 'ambiguousNumbers'],
    ['squat 2 sets of 10 at 135 then 8', 'Squat 1x10 135 lb; Squat 1x8 135 lb', 'ambiguousNumbers'],
    ['squat two more at 225', 'Squat 1x2 225 lb', 'ambiguousNumbers'],
    ['squat down 20 for 8', 'Squat 1x8 20 lb', 'ambiguousNumbers'],
    ['50 squats', 'Squat 1x50 ? lb', 'ambiguousNumbers'],
    ['curls 2x15kg 10 reps', 'Dumbbell Curl 1x10 15 kg', 'ambiguousNumbers'],
    ['bench two 45s each side 5 reps', 'Bench Press 1x5 45 lb', 'ambiguousNumbers'],
    ['lunges 135 for 8', 'Barbell Lunge 1x8 135 lb', 'fuzzyExercise'],
    ['two days ago I squatted 225 for 5', 'Squat 1x5 225 lb', 'unknownWords'],
    ['going for 225 for 5 on squat', 'Squat 1x5 225 lb', 'unknownWords'],
    ['squat 3x10 at 8', 'Squat 3x10 8 lb', 'weightOutlier'],
    ['squat 5x5 from 135 to 185', 'Squat 5x5 185 lb', 'unknownWords'],
    ['create a workout with squat 3x5 at 185', 'Squat 3x5 185 lb', 'unknownWords'],
    ['squat 100 and 35 pounds for 8', 'Squat 1x8 135 lb', 'ambiguousNumbers'],
    ['squat eighty three sets of ten', 'Squat 3x10 80 lb', 'ambiguousNumbers'],
    ['squat 225 for 10 last week', 'Squat 1x10 225 lb', 'unknownWords'],
    ['100 for 10, that was zorbs', '? 1x10 100 lb', 'unknownWords'],
    ['squat 60 at 8', 'Squat 1x8 60 lb', 'ambiguousNumbers'],
    ['2 squat 185 for 8', 'Squat 2x8 185 lb', 'ambiguousNumbers'],
    ['7 squat 3 sets of 8 at 185', 'Squat 1x7 185 lb; Squat 3x8 185 lb', 'ambiguousNumbers'],
    ['squat 3 sets of 8 7 at 185', 'Squat 3x8 185 lb; Squat 1x7 185 lb', 'ambiguousNumbers'],
    [
      'curls 10 12 15 kg for 12',
      'Dumbbell Curl 1x10 15 kg; Dumbbell Curl 2x12 15 kg',
      'ambiguousNumbers',
    ],
    ['squat 135 for 5, hack', 'Squat 1x5 135 lb', 'fuzzyExercise'],
    ['squat 135 for 5 zorb', 'Squat 1x5 135 lb', 'unknownWords'],
    ['squat 135 for 5 on the zorb', 'Squat 1x5 135 lb', 'unknownWords'],
    [
      'squat 135 for 5 then 50 for 10 on zorbs',
      'Squat 1x5 135 lb; ? 1x10 50 lb',
      'exerciseMissing',
    ],
  ])('"%s" is %s with %s', (transcript, expectedEntries, expectedCode) => {
    expectGuess(parsePhrase(transcript), expectedEntries, expectedCode);
  });
});

describe('after a dumbbell bench press of 10 × 40 lb', () => {
  const context = createContextAfter('Dumbbell Bench Press', 10, 40);

  test('"bench" at a similar weight continues the exercise', () => {
    expectGuess(
      parsePhrase('bench 45 for 8', context),
      'Dumbbell Bench Press 1x8 45 lb',
      'fuzzyExercise',
    );
  });

  test('"bench" at a barbell weight starts the barbell exercise', () => {
    expect(formatEntries(parsePhrase('bench 135 for 8', context))).toBe('Bench Press 1x8 135 lb');
  });

  test('other equipment without a name is flagged', () => {
    expectGuess(
      parsePhrase('barbell 65 for 8', context),
      'Dumbbell Bench Press 1x8 65 lb',
      'unknownWords',
    );
  });

  test('an unknown word after "with" is flagged', () => {
    expectGuess(
      parsePhrase('45 for 8 with zorbs', context),
      'Dumbbell Bench Press 1x8 45 lb',
      'unknownWords',
    );
  });

  test('a weight after "add" is compared with the last one in the same unit', () => {
    expectGuess(
      parsePhrase('add 18 kg for 8', context),
      'Dumbbell Bench Press 1x8 18 kg',
      'ambiguousNumbers',
    );
  });

  test('a small weight after "add" is an increment', () => {
    expectGuess(
      parsePhrase('add 5 pounds for 8', context),
      'Dumbbell Bench Press 1x8 45 lb',
      'ambiguousNumbers',
    );
  });

  test('a large weight after "add" is the weight of the set', () => {
    expectGuess(
      parsePhrase('add 45 pounds for 8', context),
      'Dumbbell Bench Press 1x8 45 lb',
      'ambiguousNumbers',
    );
  });
});

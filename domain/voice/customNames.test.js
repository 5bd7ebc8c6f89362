import { EXERCISE_CATALOG } from '../../constants/exerciseCatalog';
import { createContextAfter } from '../../test/support/parsePhrase';
import { createTranscriptParser } from './createTranscriptParser';

const CUSTOM_SET = { exerciseId: 'custom', setCount: 3, reps: 8, weight: 60 };

function parseWithCustomExercise(name, transcript) {
  const exercise = { id: 'custom', name, aliases: [], equipment: 'dumbbell', isCustom: true };
  const parseTranscript = createTranscriptParser([...EXERCISE_CATALOG, exercise]);
  return parseTranscript(transcript, createContextAfter('Squat', 5, 100));
}

test.each([
  ['21s Curl', "21's curls"],
  ['21s Curl', 'twenty ones curl'],
  ['Twenty-Ones', '21s'],
  ['1.5 Squat', 'one and a half squats'],
  ['1 1/2 Squat', 'one point five squat'],
  ['Three Point Row', '3 point row'],
  ['45° Row', 'forty five degree row'],
  ['B-Stance RDL', 'b stance RDLs'],
  ['Drop Set Curl', 'drop set curls'],
  ['Développé couché', 'developpe couche'],
  ['Жим лёжа', 'жим лёжа'],
])('the custom exercise "%s" is understood as "%s"', (name, spokenName) => {
  expect(parseWithCustomExercise(name, `${spokenName} 3 sets of 8 at 60`)).toMatchObject({
    entries: [CUSTOM_SET],
    warnings: [],
  });
});

test('a custom name that is a grammar word is a guess at the start of a set', () => {
  expect(parseWithCustomExercise('Triple', 'triple 3 sets of 8 at 60')).toMatchObject({
    entries: [CUSTOM_SET],
    warnings: [{ code: 'fuzzyExercise' }],
  });
});

test('a custom name of plural number words does not hide the number', () => {
  const { entries } = parseWithCustomExercise('Twenty-Ones', 'twenty one reps at 100');
  expect(entries).toMatchObject([{ spokenName: null, reps: 21 }]);
});

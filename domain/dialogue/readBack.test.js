import { answerPreviousSets } from './answers';
import { isEcho } from './isEcho';
import { createPreview } from './preview';
import { formatSpokenPreview } from './readBack';

const SET = { exerciseId: 'squat', setCount: 1, reps: 5, weight: 100, unit: 'kg', isWarmup: false };

function formatSpokenSet(fields, warnings) {
  const preview = createPreview({ transcript: '', entries: [{ ...SET, ...fields }], warnings });
  return formatSpokenPreview(preview, () => 'Squat');
}

test.each([
  [{ reps: 1, weight: 102.5 }, 'Squat, 1 rep at 102.5 kilos.'],
  [{ setCount: 3 }, 'Squat, 3 sets of 5 at 100 kilos.'],
  [{ isWarmup: true }, 'Squat warm-up, 5 reps at 100 kilos.'],
  [{ exerciseId: null, spokenName: 'leg press' }, 'I don’t know that one. Which exercise?'],
])('%j is spoken as "%s"', (fields, expectedText) => {
  expect(formatSpokenSet(fields)).toBe(expectedText);
});

test('a guess is pointed out after the set', () => {
  expect(formatSpokenSet({}, [{ code: 'weightOutlier', entryIndex: 0, field: 'weight' }])).toBe(
    'Squat, 5 reps at 100 kilos. That’s an unusual weight.',
  );
});

test('a long previous workout is summarised by its top set', () => {
  const sets = [60, 70, 80, 90, 100].map((weight) => ({ ...SET, weight }));
  expect(answerPreviousSets('Squat', { sets, topSet: sets[4] }, 'kg')).toBe(
    'Squat: 5 sets, up to 5 reps at 100 kilos last time.',
  );
});

test.each([
  ['At 100 kilos', 1000, true],
  ['at 100 kg', 1000, true],
  ['at 100 kilos', 60_000, false],
  ['0 kilos', 1000, false],
  ['make that 100', 1000, false],
])('"%s" after %d ms is an echo: %s', (transcript, now, isExpectedEcho) => {
  const lastAnnouncement = { text: 'Squat, 5 reps at 100 kilos.', endedAt: 0 };
  expect(isEcho(transcript, lastAnnouncement, now)).toBe(isExpectedEcho);
});

import { EMPTY_BESTS, estimateOneRepMax, evaluateSets } from './personalRecords';

const createSet = (reps, weight, fields) => ({ reps, weight, unit: 'lb', ...fields });

function findRecord(earlierSets, sets) {
  return evaluateSets(evaluateSets(EMPTY_BESTS, earlierSets).bests, sets).record;
}

test('the estimated 1RM counts 12 reps', () => {
  expect(estimateOneRepMax(createSet(12, 100))).toBeCloseTo(140);
});

test('the estimated 1RM does not count 13 reps', () => {
  expect(estimateOneRepMax(createSet(13, 100))).toBeNull();
});

test('the first set of an exercise is no record', () => {
  expect(findRecord([], [createSet(5, 200)])).toBeNull();
});

test('a heavier set after the first one is a record in the same workout', () => {
  expect(findRecord([], [createSet(5, 200), createSet(5, 210)])).toMatchObject({ gainLb: 10 });
});

test('12 reps at the best weight are a record for the estimated 1RM', () => {
  expect(findRecord([createSet(10, 100)], [createSet(12, 100)])).toMatchObject({ kind: 'e1rm' });
});

test('13 reps at the best weight are no record', () => {
  expect(findRecord([createSet(10, 100)], [createSet(13, 100)])).toBeNull();
});

test('only the best set of a workout holds the record', () => {
  const sets = [createSet(5, 205), createSet(5, 215), createSet(5, 210), createSet(5, 215)];
  expect(findRecord([createSet(5, 200)], sets).set).toBe(sets[1]);
});

test('a warm-up is no record', () => {
  expect(findRecord([createSet(5, 200)], [createSet(5, 300, { isWarmup: true })])).toBeNull();
});

test.each([102.06, 102.1])('%d kg after 225 lb is no record', (weight) => {
  expect(findRecord([createSet(12, 225)], [createSet(12, weight, { unit: 'kg' })])).toBeNull();
});

test('145 kg after 310 lb is a record', () => {
  const record = findRecord([createSet(5, 310)], [createSet(5, 145, { unit: 'kg' })]);
  expect(record.kind).toBe('weight');
});

test('the heaviest best keeps the most reps at that weight', () => {
  const { bests } = evaluateSets(EMPTY_BESTS, [createSet(3, 200), createSet(15, 200)]);
  expect(bests.heaviest.set.reps).toBe(15);
});

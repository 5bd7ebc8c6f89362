import { listSetRows } from './setRows';

const createSet = (weight, isWarmup = false) => ({ weight, isWarmup });

test('warm-ups do not advance the numbers of working sets', () => {
  const rows = listSetRows([createSet(45, true), createSet(200), createSet(205)]);
  expect(rows.map(({ number }) => number)).toEqual([1, 1, 2]);
});

test('a working set is paired with the same working set of last time', () => {
  const previousSets = [createSet(45, true), createSet(195)];
  const rows = listSetRows([createSet(200), createSet(205)], previousSets);
  expect(rows.map(({ previousSet }) => previousSet)).toEqual([previousSets[1], null]);
});

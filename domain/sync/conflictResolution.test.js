import { isDeepEqual, shouldStoreRemoteRecord } from './conflictResolution';

const localRecord = { id: 'a', reps: 5, updatedAt: 100, deleted: false };

test('a record that the device lacks is stored', () => {
  expect(shouldStoreRemoteRecord({ remoteRecord: localRecord, isLocalPending: false })).toBe(true);
});

test.each([
  ['a newer remote record wins over a pending one', { reps: 6, updatedAt: 101 }, true, true],
  ['an older remote record loses', { reps: 6, updatedAt: 99 }, false, false],
  ['a tie goes to the remote record', { reps: 6 }, false, true],
  ['a tie goes to a pending local record', { reps: 6 }, true, false],
  ['a tie goes to a remote deletion', { deleted: true }, true, true],
  ['an identical record causes no write', {}, false, false],
  ['an identical record replaces a pending one', {}, true, true],
])('%s', (title, changes, isLocalPending, expected) => {
  const remoteRecord = { ...localRecord, ...changes };
  expect(shouldStoreRemoteRecord({ remoteRecord, localRecord, isLocalPending })).toBe(expected);
});

test('equality ignores key order in nested values', () => {
  expect(isDeepEqual({ items: [{ a: 1, b: null }] }, { items: [{ b: null, a: 1 }] })).toBe(true);
});

test('equality respects array order', () => {
  expect(isDeepEqual({ aliases: ['a', 'b'] }, { aliases: ['b', 'a'] })).toBe(false);
});

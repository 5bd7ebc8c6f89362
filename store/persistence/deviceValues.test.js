import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createDefaultSettings } from '../../domain/training/settings';
import { startTestStore } from '../../test/support/startTestStore';
import { selectSettings } from '../settings/settingsSelectors';
import { encodeValue } from './storedValue';

function startWithValue(name, data) {
  const storage = createMemoryStorage([[`repcall/value/${name}`, encodeValue(data)]]);
  return startTestStore({ storage });
}

const SYNC_STATE = { owner: null, cursors: {}, lastSyncedAt: null, unreadableValueCount: 0 };

test.each([
  ['settings', 'kg'],
  ['entitlements', { storeEntitlement: { premium: true, plan: 'daily', expiresAt: 9e12 } }],
  ['entitlements', { accountEntitlement: { premium: true, plan: 'yearly', expiresAt: 'never' } }],
  ['sync', { ...SYNC_STATE, cursors: null }],
  ['sync', { ...SYNC_STATE, cursors: { sets: { startAfter: { id: 'set' } } } }],
  ['sync', { ...SYNC_STATE, lastSyncedAt: 'today' }],
  ['sync', { ...SYNC_STATE, owner: 'user-1' }],
  ['importReceipt', { fileName: 'strong.csv' }],
  ['importExerciseChoices', [7]],
])('the value %s with the shape %j is unreadable', async (name, data) => {
  const { database, store } = await startWithValue(name, data);
  expect(database.getValue(name)).toBeNull();
  expect(store.getState().unreadableValueCount).toBe(1);
});

test.each([
  ['unit', 'stone'],
  ['increment', 0],
  ['theme', 'sepia'],
  ['restSeconds', '120'],
  ['autoConfirm', 'no'],
])('the setting %s = %j falls back to its default, and the others stay', async (name, value) => {
  const { select } = await startWithValue('settings', { onboarded: true, [name]: value });
  expect(select(selectSettings)).toEqual({ ...createDefaultSettings('lb'), onboarded: true });
});

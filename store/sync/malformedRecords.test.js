import {
  createTestServer,
  logSet,
  restartDevice,
  startSignedInDevice,
} from '../../test/support/syncDevices';

const COMMON_FIELDS = { id: 'record', updatedAt: 1, deleted: false };
const ROUTINE_ITEM = { exerciseId: 'exercise', targetSets: 3, targetReps: 5 };
const ENTRY = { exerciseId: null, setCount: 1, reps: 500, weight: null, unit: 'lb' };

/** Puts a record that the rules accept into the cloud, and resolves to what a device stores. */
async function pullRecord(collection, fields) {
  const server = createTestServer();
  const record = { ...COMMON_FIELDS, ...fields };
  const syncedAtMicros = server.documents.createSyncedAtMicros();
  server.documents.putRecord(server.uid, collection, record, syncedAtMicros);
  const { database } = await restartDevice(await startSignedInDevice(server));
  return database.getRecord(collection, record);
}

async function pullParsed(parsed) {
  const fields = { workoutId: null, transcript: 'squat', status: 'discarded', createdAt: 1 };
  return (await pullRecord('voiceLogs', { ...fields, parsed })).parsed;
}

test('a routine keeps only its well-formed items', async () => {
  const items = [ROUTINE_ITEM, null, 'squat', { ...ROUTINE_ITEM, targetReps: '5' }];
  expect((await pullRecord('routines', { name: 'Push', items })).items).toEqual([ROUTINE_ITEM]);
});

test('an exercise keeps only the aliases that are text', async () => {
  const fields = { name: 'Zercher', muscleGroup: 'quads', equipment: 'barbell', isCustom: true };
  const exercise = await pullRecord('exercises', { ...fields, aliases: ['zerch', 7, null] });
  expect(exercise.aliases).toEqual(['zerch']);
});

test.each([
  { entries: [] },
  { entries: [null] },
  { entries: [{ ...ENTRY, unit: 'stone' }] },
  { changes: { reps: {} } },
  { changes: { unit: null } },
])('a voice log loses the parsed value %j', async (parsed) => {
  expect(await pullParsed(parsed)).toBeNull();
});

test.each([{ entries: [ENTRY] }, { changes: { reps: 8 } }])(
  'a voice log keeps the parsed value %j',
  async (parsed) => {
    expect(await pullParsed(parsed)).toEqual(parsed);
  },
);

test('a workout on a date that does not exist takes the date of its start', async () => {
  const device = await startSignedInDevice(createTestServer());
  const { workoutId } = await logSet(device);
  const workout = device.database.getRecord('workouts', { id: workoutId });
  const pulled = await pullRecord('workouts', { ...workout, localStartTime: '2026-02-31 10:00' });
  expect(pulled.localStartTime).toBe(workout.localStartTime);
});

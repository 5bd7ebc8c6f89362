import { advanceCursor, beginPull, completePull, INITIAL_CURSOR } from './pullCursor';

const createPosition = (seconds, id) => ({ syncedAtMicros: seconds * 1_000_000, id });

function runPull(cursor, { startedAt, endedAt = startedAt, position }) {
  const begun = beginPull(cursor, startedAt);
  return completePull(position ? advanceCursor(begun, position, endedAt) : begun, endedAt);
}

const POSITION = createPosition(1000, 'b');
const MOVED_CURSOR = runPull(INITIAL_CURSOR, { startedAt: 0, position: POSITION });

test('an empty collection is read from its start again', () => {
  expect(runPull(INITIAL_CURSOR, { startedAt: 0 }).startAfter).toBeNull();
});

test('the pull after a move starts 60 s before the newest document', () => {
  expect(MOVED_CURSOR.startAfter).toEqual(createPosition(940, null));
});

test('the overlap stays when a pull began less than 60 s after the move', () => {
  const cursor = runPull(MOVED_CURSOR, { startedAt: 59_999, position: POSITION });
  expect(cursor.startAfter).toEqual(createPosition(940, null));
});

test('the overlap ends once a pull began 60 s after the move', () => {
  const cursor = runPull(MOVED_CURSOR, { startedAt: 60_000, position: POSITION });
  expect(cursor.startAfter).toEqual(POSITION);
});

test('the overlap returns when the cursor moves again', () => {
  const cursor = runPull(MOVED_CURSOR, { startedAt: 90_000, position: createPosition(2000, 'a') });
  expect(cursor.startAfter).toEqual(createPosition(1940, null));
});

test('a later id with the same time moves the cursor', () => {
  const cursor = advanceCursor(MOVED_CURSOR, createPosition(1000, 'c'), 5);
  expect(cursor).toMatchObject({ lastPulled: createPosition(1000, 'c'), movedAt: 5 });
});

test('a page inside the overlap does not move the cursor back', () => {
  const cursor = advanceCursor(MOVED_CURSOR, createPosition(970, 'z'), 5);
  expect(cursor).toMatchObject({ lastPulled: POSITION, movedAt: 0 });
});

test('an interrupted pull resumes after its last page', () => {
  const interrupted = advanceCursor(beginPull(INITIAL_CURSOR, 0), POSITION, 10);
  expect(beginPull(interrupted, 500_000)).toMatchObject({ startAfter: POSITION, pullStartedAt: 0 });
});

test('a slow pull extends the overlap by its duration', () => {
  const cursor = runPull(INITIAL_CURSOR, { startedAt: 0, endedAt: 300_000, position: POSITION });
  expect(cursor.startAfter).toEqual(createPosition(640, null));
});

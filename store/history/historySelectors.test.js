import { WORKOUT_IDLE_TIMEOUT_MS } from '../../constants/limits';
import { createEntry, logPastWorkout, startTestStore } from '../../test/support/startTestStore';
import { toLocalTime } from '../../utils/calendar';
import {
  selectActivityPage,
  selectFinishedWorkoutCount,
  selectHistoryPage,
  selectLockedWorkoutCount,
  selectWorkoutAccess,
} from './historySelectors';

const HOUR_MS = 60 * 60 * 1000;
const SQUAT_ENTRIES = [createEntry('Squat', 5, 275)];

const addSquat = ({ actions }, workoutId) =>
  actions.addSets({ entries: SQUAT_ENTRIES, source: 'manual', workoutId });

function listWorkoutIds({ select }) {
  const { rows } = select(selectHistoryPage, Infinity);
  return rows.filter(({ type }) => type === 'workout').map(({ key }) => key);
}

function advanceClock({ services, actions }, durationMs) {
  services.clock.controls.offsetMs += durationMs;
  actions.refreshTime();
}

test('logging sets recomputes neither the list nor the grid', async () => {
  const appStore = await startTestStore();
  await logPastWorkout(appStore, 1, SQUAT_ENTRIES);
  const historyPage = appStore.select(selectHistoryPage, 20);
  const activityPage = appStore.select(selectActivityPage, 0);

  await addSquat(appStore);
  await addSquat(appStore);

  expect(appStore.select(selectHistoryPage, 20)).toBe(historyPage);
  expect(appStore.select(selectActivityPage, 0)).toBe(activityPage);
});

test('an edit of an earlier workout shows while another is active', async () => {
  const appStore = await startTestStore();
  const olderId = await logPastWorkout(appStore, 2, SQUAT_ENTRIES);
  const newerId = await logPastWorkout(appStore, 1, SQUAT_ENTRIES);
  await addSquat(appStore);
  expect(listWorkoutIds(appStore)).toEqual([newerId, olderId]);

  await appStore.actions.deleteWorkout(olderId);

  expect(listWorkoutIds(appStore)).toEqual([newerId]);
});

test('an active workout joins the list after the idle timeout', async () => {
  const appStore = await startTestStore();
  const [{ workoutId }] = await addSquat(appStore);
  expect(listWorkoutIds(appStore)).toEqual([]);

  advanceClock(appStore, WORKOUT_IDLE_TIMEOUT_MS);

  expect(listWorkoutIds(appStore)).toEqual([workoutId]);
});

test('an active workout that precedes a finished one joins the list after the idle timeout', async () => {
  const appStore = await startTestStore();
  const [{ workoutId: activeId }] = await addSquat(appStore);
  advanceClock(appStore, HOUR_MS);
  const finishedId = await appStore.actions.addPastWorkout(
    toLocalTime(appStore.services.clock.now()),
  );
  await addSquat(appStore, finishedId);
  expect(listWorkoutIds(appStore)).toEqual([finishedId]);

  advanceClock(appStore, WORKOUT_IDLE_TIMEOUT_MS);

  expect(listWorkoutIds(appStore)).toEqual([finishedId, activeId]);
});

test('a finished workout without sets is not counted', async () => {
  const { actions, select } = await startTestStore();
  await actions.startWorkout();
  await actions.finishWorkout();
  expect(select(selectFinishedWorkoutCount)).toBe(0);
});

describe('on the free tier', () => {
  let appStore;
  let lockedId;
  let visibleId;

  beforeEach(async () => {
    appStore = await startTestStore();
    lockedId = await logPastWorkout(appStore, 15, SQUAT_ENTRIES);
    visibleId = await logPastWorkout(appStore, 14, SQUAT_ENTRIES);
  });

  test('the list shows day 14 and counts day 15 as locked', () => {
    expect(listWorkoutIds(appStore)).toEqual([visibleId]);
    expect(appStore.select(selectLockedWorkoutCount)).toBe(1);
  });

  test('the grid holds no locked workout', () => {
    const cells = appStore.select(selectActivityPage, 0).weeks.flat();
    const workoutLogs = cells.flatMap((cell) => cell.workoutLogs);
    expect(workoutLogs.map(({ workout }) => workout.id)).toEqual([visibleId]);
  });

  test('access to a workout depends on its day', () => {
    const getAccess = (workoutId) => appStore.select(selectWorkoutAccess, workoutId);
    expect([visibleId, lockedId, 'unknown'].map(getAccess)).toEqual([
      'visible',
      'locked',
      'missing',
    ]);
  });
});

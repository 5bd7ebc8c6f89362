import { createEntry, startTestStore } from '../../test/support/startTestStore';
import { selectLoggedWorkouts, selectWorkoutLogsThisWeek } from './workoutSelectors';

let currentTime;
const clock = { now: () => currentTime };

function addSquatAt(actions, isoTime) {
  currentTime = Date.parse(isoTime);
  return actions.addSets({ entries: [createEntry('Squat', 5, 275)], source: 'manual' });
}

beforeEach(() => {
  setTimeZone('America/New_York');
  currentTime = Date.parse('2026-01-01T12:00:00Z');
});

test('a workout from Sunday 23:30 to Monday 00:20 belongs to Sunday and its week', async () => {
  const { actions, select } = await startTestStore({ clock });
  await addSquatAt(actions, '2026-06-07T23:30:00-04:00');
  await addSquatAt(actions, '2026-06-08T00:20:00-04:00');
  expect(select(selectLoggedWorkouts)).toMatchObject([{ day: '2026-06-07', sets: [{}, {}] }]);
  expect(select(selectWorkoutLogsThisWeek)).toEqual([]);
});

test.each([
  ['starts', '2026-03-01T23:50:00-05:00', '2026-03-02T00:10:00-05:00', '2026-03-08T23:50:00-04:00'],
  ['ends', '2026-10-25T23:50:00-04:00', '2026-10-26T00:10:00-04:00', '2026-11-01T23:50:00-05:00'],
])('the week in which daylight saving %s runs from Monday to Sunday', async (change, ...times) => {
  const { actions, select } = await startTestStore({ clock });
  for (const time of times) {
    await addSquatAt(actions, time);
    await actions.finishWorkout();
  }
  const expectedDays = times.slice(1).map((time) => time.slice(0, 10));
  expect(select(selectWorkoutLogsThisWeek).map(({ day }) => day)).toEqual(expectedDays);
});

test('a workout keeps its date and week after a change of time zone', async () => {
  setTimeZone('Pacific/Auckland');
  const first = await startTestStore({ clock });
  await addSquatAt(first.actions, '2026-06-08T06:00:00+12:00');

  setTimeZone('America/Los_Angeles');
  currentTime = Date.parse('2026-06-09T12:00:00-07:00');
  const { select } = await startTestStore(first.services);
  expect(select(selectWorkoutLogsThisWeek)).toMatchObject([{ day: '2026-06-08' }]);
});

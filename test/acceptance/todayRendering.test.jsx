import { ExerciseCard } from '../../components/workout/ExerciseCard';
import { SetRow } from '../../components/workout/SetRow';
import { advanceTime, createEntry, press, renderApp } from '../support/renderApp';
import { seedActiveWorkout } from '../support/todaySteps';

// The `type` of a memo component is its render function.
const renderSetRow = jest.spyOn(SetRow, 'type');
const renderExerciseCard = jest.spyOn(ExerciseCard, 'type');

beforeEach(async () => {
  await renderApp({
    seed: seedActiveWorkout(
      createEntry('Squat', 5, 225, { setCount: 5 }),
      createEntry('Bench Press', 5, 185, { setCount: 5 }),
    ),
  });
  renderSetRow.mockClear();
  renderExerciseCard.mockClear();
});

test('a timer tick renders no set row', async () => {
  await advanceTime(3000);
  expect(renderSetRow).not.toHaveBeenCalled();
});

test('a new set renders its own row and the row that loses the highlight', async () => {
  await press('Same again');
  expect(renderSetRow.mock.calls.map(([props]) => props.number)).toEqual([5, 6]);
});

test('a new set renders only the card of its exercise', async () => {
  await press('Same again');
  expect(renderExerciseCard).toHaveBeenCalledTimes(1);
});

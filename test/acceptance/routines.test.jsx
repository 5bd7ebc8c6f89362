import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, createEntry, getExerciseId, press, renderApp } from '../support/renderApp';
import { tapAndSay } from '../support/speak';

const PUSH_ROUTINE = {
  name: 'Push A',
  items: [
    { exerciseId: getExerciseId('Bench Press'), targetSets: 1, targetReps: 5 },
    { exerciseId: getExerciseId('Lateral Raise'), targetSets: 3, targetReps: 15 },
  ],
};

function renderAsSubscriber(seed) {
  return renderApp({
    seed: async (appStore, { billing }) => {
      await billing.controls.subscribe();
      await seed?.(appStore);
    },
  });
}

async function openRoutines() {
  const services = await renderAsSubscriber(({ actions }) => actions.saveRoutine(PUSH_ROUTINE));
  await press('Routines');
  return services;
}

async function openEditor() {
  const services = await openRoutines();
  await press(/^Push A/);
  return services;
}

async function addExercise(name) {
  await press('Add exercise');
  fireEvent.changeText(screen.getByLabelText('Search exercises'), name);
  await press(name);
}

const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name);

function listEditorRows() {
  const rows = screen.getAllByRole('button', { name: /sets? of \d+ reps?$/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

async function expireSubscription({ billing }) {
  await act(() => billing.controls.expireSubscription());
  await advanceTime(0);
}

test('acceptance check 10: starting from a new routine lists its exercises and targets', async () => {
  await renderAsSubscriber();
  await press('Routines');
  await press('New routine');
  typeName('Push A');
  await addExercise('Bench Press');
  await press(/^Bench Press,/);
  await press('Increase sets');
  fireEvent.changeText(screen.getByLabelText('Reps'), '5');
  await press('Done');
  await addExercise('Lateral Raise');
  await press('Save routine');

  await press('Start Push A');

  expect(screen.getByRole('button', { name: /^Bench Press/ })).toHaveTextContent(/Target 4 × 5/);
  expect(screen.getByRole('button', { name: /^Lateral Raise/ })).toHaveTextContent(/Target 3 × 10/);
});

describe('starting a routine', () => {
  async function startRoutineMidWorkout() {
    await renderAsSubscriber(async ({ actions }) => {
      await actions.saveRoutine(PUSH_ROUTINE);
      await actions.addSets({ entries: [createEntry('Squat', 5, 200)], source: 'manual' });
    });
    await press('Workout menu');
    await press('Routines');
    await press('Start Push A');
  }

  test('logs no sets', async () => {
    await openRoutines();
    await press('Start Push A');
    expect(screen.getByText('0 lb · 0 sets')).toBeOnTheScreen();
  });

  test("assigns a spoken set without an exercise to the routine's next one", async () => {
    const services = await openRoutines();
    await press('Start Push A');
    await tapAndSay(services, '185 for 8');
    expect(screen.getByText('Bench Press · 1 × 8 @ 185 lb')).toBeOnTheScreen();
    await press('Confirm');

    await tapAndSay(services, '35 for 12');
    expect(screen.getByText('Lateral Raise · 1 × 12 @ 35 lb')).toBeOnTheScreen();
  });

  test('can continue the active workout', async () => {
    await startRoutineMidWorkout();
    await press('Use in this workout');
    expect(screen.getByText('1,000 lb · 1 set')).toBeOnTheScreen();
    expect(screen.getByText('Target 3 × 15')).toBeOnTheScreen();
  });

  test('can finish the active workout first', async () => {
    await startRoutineMidWorkout();
    await press('Finish and start new');
    expect(screen.getByText('0 lb · 0 sets')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('duplicates a routine', async () => {
    await openRoutines();
    await press('Options for Push A');
    await press('Duplicate');
    expect(screen.getByText('Push A (2)')).toBeOnTheScreen();
  });

  test('undoes a deletion', async () => {
    await openRoutines();
    await press('Options for Push A');
    await press('Delete');
    expect(screen.getByText('No routines yet')).toBeOnTheScreen();

    await press('Undo');
    expect(screen.getByText('Push A')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  const SWAPPED_ROWS = ['Lateral Raise, 3 sets of 15 reps', 'Bench Press, 1 set of 5 reps'];

  test('shows an edit in the list after saving', async () => {
    await openEditor();
    typeName('Push B');
    await press('Save routine');
    expect(screen.getByRole('button', { name: 'Start Push B' })).toBeOnTheScreen();
  });

  test('moves an exercise with a button', async () => {
    await openEditor();
    await press(/^Bench Press,/);
    await press('Move down');
    expect(listEditorRows()).toEqual(SWAPPED_ROWS);
  });

  test('moves an exercise with a screen reader action', async () => {
    await openEditor();
    fireEvent(screen.getByRole('button', { name: /^Lateral Raise,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });
    expect(listEditorRows()).toEqual(SWAPPED_ROWS);
  });

  test('removes an exercise', async () => {
    await openEditor();
    await press(/^Bench Press,/);
    await press('Remove exercise');
    expect(listEditorRows()).toEqual(['Lateral Raise, 3 sets of 15 reps']);
  });

  test('does not add an exercise twice', async () => {
    await openEditor();
    await addExercise('Bench Press');
    expect(listEditorRows()).toHaveLength(2);
  });

  test('refuses an out-of-range target', async () => {
    await openEditor();
    await press(/^Bench Press,/);
    fireEvent.changeText(screen.getByLabelText('Sets'), '21');
    expect(screen.getByText('Enter a whole number from 1 to 20.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('names what an empty routine lacks', async () => {
    await openRoutines();
    await press('New routine');
    await press('Save routine');
    expect(screen.getByText('Give your routine a name.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one exercise.')).toBeOnTheScreen();
  });

  test('closes without a question when nothing changed', async () => {
    await openEditor();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'Routines' })).toBeOnTheScreen();
  });

  test('keeps unsaved edits when the user declines to discard them', async () => {
    await openEditor();
    typeName('Push B');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Push B');
  });

  test('discards unsaved edits after confirmation', async () => {
    await openEditor();
    typeName('Push B');
    await press('Back');
    await press('Discard');
    expect(screen.getByRole('button', { name: 'Start Push A' })).toBeOnTheScreen();
  });

  test('keeps the draft when the write fails', async () => {
    const { storage } = await openEditor();
    typeName('Push B');
    storage.controls.isDiskFull = true;
    await press('Save routine');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Push B');
  });

  test('starts from a finished workout', async () => {
    await renderAsSubscriber(({ actions }) =>
      actions.addSets({
        entries: [createEntry('Squat', 5, 225, { setCount: 3 })],
        source: 'manual',
      }),
    );
    await press('Finish');
    await press('Save as routine');
    expect(listEditorRows()).toEqual(['Squat, 3 sets of 5 reps']);
  });
});

describe('after a lapse', () => {
  test('routines are locked', async () => {
    await expireSubscription(await openRoutines());
    expect(screen.getByText('Routines need Premium')).toBeOnTheScreen();
  });

  test('a new subscription brings the routines back', async () => {
    await expireSubscription(await openRoutines());
    await press('See Premium');
    await press(/^Buy for/);
    expect(screen.getByRole('button', { name: 'Start Push A' })).toBeOnTheScreen();
  });

  test('a routine workout in progress keeps its targets', async () => {
    const services = await openRoutines();
    await press('Start Push A');
    await expireSubscription(services);
    expect(screen.getByText('Target 3 × 15')).toBeOnTheScreen();
  });

  test('a draft is saved once the user subscribes again', async () => {
    const services = await openEditor();
    typeName('Push B');
    await expireSubscription(services);
    await press('Save routine');
    await press(/^Buy for/);
    expect(screen.getByRole('button', { name: 'Start Push B' })).toBeOnTheScreen();
  });
});

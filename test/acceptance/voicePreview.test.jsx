import { fireEvent, screen } from '@testing-library/react-native';

import { createEntry, logPastWorkout, press, renderApp } from '../support/renderApp';
import { say, tapAndSay } from '../support/speak';
import { listSetRows, pressAndClose, seedSquat } from '../support/voiceSheet';

const seedPastBench = (appStore) =>
  logPastWorkout(appStore, 3, [createEntry('Bench Press', 10, 215, { setCount: 3 })]);

describe('the preview', () => {
  test('shows a record beside last time', async () => {
    const services = await renderApp({ seed: seedPastBench });
    await tapAndSay(services, 'bench press 225 for 10');
    expect(screen.getByText('New record')).toBeOnTheScreen();
    expect(screen.getByText('Last time 3 × 10 @ 215 lb')).toBeOnTheScreen();
  });

  test('flags a reused weight', async () => {
    const services = await renderApp({ seed: seedPastBench });
    await tapAndSay(services, 'bench press eight reps');
    expect(screen.getByText('Bench Press · 1 × 8 @ 215 lb')).toBeOnTheScreen();
    expect(screen.getByText('No weight heard, so this is your last one')).toBeOnTheScreen();
  });

  test('does not save a value out of range until it is edited', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'squat 150 reps at 225 pounds');
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

    await press('Edit');
    fireEvent.changeText(screen.getByLabelText('Reps'), '15');
    await pressAndClose('Confirm');
    expect(listSetRows(/15 × 225 lb/)).toHaveLength(1);
  });

  test('offers Swap for ambiguous numbers', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'lateral raise 15 for 12');
    await press('Swap');
    expect(screen.getByText('Lateral Raise · 1 × 15 @ 12 lb')).toBeOnTheScreen();
  });

  test('lets each of several entries be edited', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'squat 275 for 5 then deadlift 315 for 3');
    await press(/^Deadlift/);
    await press('Increase reps');
    await press('Done');
    await pressAndClose('Confirm');
    expect(listSetRows(/5 × 275 lb|4 × 315 lb/)).toHaveLength(2);
  });

  test('remembers an unknown name after the pick', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'widowmakers 185 for 20');
    await press('Pick exercise');
    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'front squat');
    await pressAndClose('Front Squat');
    await press('Remember');
    await pressAndClose('Confirm');

    await tapAndSay(services, 'widowmakers 195 for 20');
    expect(screen.getByText('Front Squat · 1 × 20 @ 195 lb')).toBeOnTheScreen();
  });

  test('takes a spoken correction', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'squat 275 for 5');
    await press('Say a correction');
    await say(services, 'make that seven');
    expect(screen.getByText('Squat · 1 × 7 @ 275 lb')).toBeOnTheScreen();
  });
});

describe('commands', () => {
  test('a correction changes the last saved set once it is confirmed', async () => {
    const services = await renderApp({ seed: seedSquat });
    await tapAndSay(services, 'make that seven');
    expect(screen.getByText('Changes your last set from 5 × 225 lb')).toBeOnTheScreen();
    await pressAndClose('Confirm');
    expect(listSetRows(/7 × 225 lb/)).toHaveLength(1);
  });

  test('"undo" removes every set of the last utterance', async () => {
    const services = await renderApp({ seed: seedSquat });
    await tapAndSay(services, 'bench press three sets of ten at 225');
    await pressAndClose('Confirm');
    await tapAndSay(services, 'undo');
    expect(listSetRows()).toHaveLength(1);
  });

  test('a question is answered on screen', async () => {
    const services = await renderApp({ seed: seedSquat });
    await tapAndSay(services, 'what’s my record');
    expect(screen.getByText('5 reps at 225 pounds is your Squat record.')).toBeOnTheScreen();
  });

  test('"finish workout" asks, then shows the summary', async () => {
    const services = await renderApp({ seed: seedSquat });
    await tapAndSay(services, 'finish workout');
    await pressAndClose('Finish');
    expect(screen.getByText(/Workout complete/i)).toBeOnTheScreen();
  });
});

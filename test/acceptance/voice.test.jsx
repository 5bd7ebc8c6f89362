import { fireEvent, screen } from '@testing-library/react-native';

import * as setTextModule from '../../components/workout/SetText';
import { advanceTime, press, renderApp, restartApp } from '../support/renderApp';
import { tapAndSay } from '../support/speak';
import { listSetRows, pressAndClose, seedSquat, SHEET_CLOSE_MS } from '../support/voiceSheet';

test.each(['two-twenty-five', '2:25'])(
  'acceptance check 1: a new install logs three sets of ten at %s by voice',
  async (spokenWeight) => {
    const services = await renderApp({ isOnboarded: false });
    while (!screen.queryByRole('button', { name: 'Log by voice' })) await pressAndClose('Continue');

    await tapAndSay(services, `bench press three sets of ten at ${spokenWeight}`);
    expect(screen.getByText('Bench Press · 3 × 10 @ 225 lb')).toBeOnTheScreen();
    await pressAndClose('Confirm');

    expect(screen.getByText('Bench Press')).toBeOnTheScreen();
    expect(listSetRows(/10 × 225 lb, logged by voice/)).toHaveLength(3);
  },
);

test('acceptance check 3: with the microphone denied, a set can still be saved by hand', async () => {
  const services = await renderApp();
  services.speech.controls.setPermission('denied');
  await press('Log by voice');
  expect(screen.getByText('Repcall can’t hear you')).toBeOnTheScreen();

  await press('Add set');
  await pressAndClose('Save set');
  expect(listSetRows(/logged by hand/)).toHaveLength(1);
});

test('acceptance check 4: cardio is refused and nothing is saved', async () => {
  const services = await renderApp({ seed: seedSquat });
  services.storage.controls.writes.length = 0;
  await tapAndSay(services, 'treadmill twenty minutes');

  expect(screen.getByText("Cardio isn't tracked")).toBeOnTheScreen();
  expect(services.storage.controls.writes).toEqual([]);
});

describe('confirming', () => {
  test('the sets survive a restart', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'squat 275 for 5');
    await press('Confirm');
    await restartApp(services);
    expect(listSetRows(/5 × 275 lb/)).toHaveLength(1);
  });

  test('a double tap saves once, with one haptic', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'squat 275 for 5');
    const confirmButton = screen.getByRole('button', { name: 'Confirm' });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await advanceTime(SHEET_CLOSE_MS);

    expect(listSetRows()).toHaveLength(1);
    expect(services.haptics.controls.played.filter((name) => name === 'success')).toHaveLength(1);
  });

  test('a full disk shows an error and keeps the preview for another try', async () => {
    const services = await renderApp();
    await tapAndSay(services, 'squat 275 for 5');
    services.storage.controls.isDiskFull = true;
    await press('Confirm');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

    services.storage.controls.isDiskFull = false;
    await pressAndClose('Confirm');
    expect(listSetRows(/5 × 275 lb/)).toHaveLength(1);
  });

  test('auto-confirm counts down and then saves', async () => {
    const services = await renderApp({ settings: { autoConfirm: true } });
    await press('Log by voice');
    services.speech.controls.say('squat 275 for 5');
    await advanceTime(500);
    await advanceTime(1000);
    expect(screen.getByText('Confirm · 2')).toBeOnTheScreen();
    await advanceTime(3000);
    expect(listSetRows()).toHaveLength(1);
  });

  test('Discard saves no set', async () => {
    const services = await renderApp({ seed: seedSquat });
    await tapAndSay(services, 'squat 275 for 5');
    await pressAndClose('Discard');
    expect(listSetRows()).toHaveLength(1);
  });
});

describe('listening', () => {
  test('words show as they arrive, and Done ends the utterance', async () => {
    const services = await renderApp();
    services.speech.controls.setFault('noFinalResult', true);
    await press('Log by voice');
    services.speech.controls.say('squat 275 for 5');
    await advanceTime(300);
    expect(screen.getByText('squat 275 for 5…')).toBeOnTheScreen();
    await press('Done');
    expect(screen.getByText('Squat · 1 × 5 @ 275 lb')).toBeOnTheScreen();
  });

  test('Cancel closes the microphone', async () => {
    const services = await renderApp();
    await press('Log by voice');
    await pressAndClose('Cancel');
    expect(services.speech.controls.isListening()).toBe(false);
  });

  test('transcript and level updates render no set row', async () => {
    const renderSetText = jest.spyOn(setTextModule, 'SetText');
    const services = await renderApp({ seed: seedSquat });
    await press('Log by voice');
    expect(renderSetText).toHaveBeenCalled();

    renderSetText.mockClear();
    services.speech.controls.say('bench press three sets of ten', { wordIntervalMs: 200 });
    for (let count = 0; count < 5; count += 1) await advanceTime(200);
    expect(screen.getByText(/^bench press three/)).toBeOnTheScreen();
    expect(renderSetText).not.toHaveBeenCalled();
    renderSetText.mockRestore();
  });

  test('"What can I say?" shows examples', async () => {
    await renderApp();
    await press('Log by voice');
    await press('What can I say?');
    expect(screen.getAllByText(/same again/i).length).toBeGreaterThan(0);
  });
});

describe('when no set results', () => {
  test.each([
    ['what a lovely day', "Didn't catch that"],
    ['bodyweight squats for twenty', "Bodyweight isn't tracked"],
    ['bench two plates for five', 'Say the weight, not the plates'],
  ])('"%s" shows "%s"', async (transcript, expectedMessage) => {
    await tapAndSay(await renderApp(), transcript);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('silence shows "Didn’t catch that", and Try again listens again', async () => {
    const services = await renderApp();
    await press('Log by voice');
    await advanceTime(21_000);
    expect(screen.getByText("Didn't catch that")).toBeOnTheScreen();
    await press('Try again');
    expect(services.speech.controls.isListening()).toBe(true);
  });

  test('offline without on-device recognition, voice needs a connection', async () => {
    const services = await renderApp();
    services.speech.controls.setOnDeviceSupported(false);
    services.network.controls.setOnline(false);
    await press('Log by voice');
    expect(screen.getByText('Voice needs a connection')).toBeOnTheScreen();
  });

  test('offline with on-device recognition, voice works', async () => {
    const services = await renderApp();
    services.network.controls.setOnline(false);
    await tapAndSay(services, 'squat 275 for 5');
    expect(screen.getByText('Squat · 1 × 5 @ 275 lb')).toBeOnTheScreen();
  });

  test('granting the permission in Settings resumes listening', async () => {
    const services = await renderApp();
    services.speech.controls.setPermission('denied');
    await press('Log by voice');
    await press('Open Settings');
    expect(services.links.controls.opened).toEqual(['settings']);

    services.speech.controls.setPermission('granted');
    services.appState.controls.setActive(true);
    await advanceTime(500);
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });
});

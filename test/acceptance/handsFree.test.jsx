import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../support/renderApp';
import { say } from '../support/speak';

const TRANSITION_MS = 1000;
const WHOLE_WORKOUT_TIMEOUT_MS = 180_000;

async function startHandsFree() {
  const services = await renderApp({ settings: { handsFreeIntroSeen: true } });
  await press('Hands-free');
  await advanceTime(TRANSITION_MS);
  return services;
}

function renderOnPlatform(platformName) {
  return renderApp({
    seed: (appStore, { speech }) => {
      speech.controls.setPlatform(platformName);
      speech.controls.setModelInstalled(false);
    },
  });
}

test(
  'a 20-set workout with a correction, an undo and the finish needs no press',
  async () => {
    const services = await renderApp();
    await press('Hands-free');
    await press('Start listening');

    const transcripts = [
      ...['squat two seventy-five for five', 'same again', 'same again', '285 for 3'],
      'make that four',
      ...['bench press three sets of ten at two twenty-five', '230 for 5'],
      ...['deadlift 315 for 5', 'same again', '335 for 3', 'same again'],
      'barbell row four sets of eight at 155',
      ...['overhead press 115 for 8', 'same again', '120 for 6', 'same again'],
    ];
    for (const transcript of transcripts) {
      await say(services, transcript);
      await say(services, 'yes');
    }
    for (const transcript of ['two sets of 5 at 125', 'yes', 'undo', 'finish workout', 'yes']) {
      await say(services, transcript);
    }

    // Squat 5,265, bench press 7,900, deadlift 5,160, row 4,960 and overhead press 3,280.
    expect(screen.getByText(/Workout complete/i)).toBeOnTheScreen();
    expect(screen.getByText('20')).toBeOnTheScreen();
    expect(screen.getByText('26,565 lb')).toBeOnTheScreen();
    expect(services.speech.controls.isListening()).toBe(false);
  },
  WHOLE_WORKOUT_TIMEOUT_MS,
);

test('the first-use sheet turns on auto-confirm', async () => {
  const services = await renderApp();
  await press('Hands-free');
  fireEvent.press(screen.getByRole('switch', { name: 'Auto-confirm' }));
  await press('Start listening');
  await say(services, 'squat 275 for 5');
  await advanceTime(3000);
  expect(screen.getByText('Set 1 saved')).toBeOnTheScreen();
});

test('the first-use sheet shows once', async () => {
  await renderApp();
  await press('Hands-free');
  await press('Start listening');
  await advanceTime(TRANSITION_MS);
  await press('Stop listening');
  await press('Hands-free');
  expect(screen.getByText('Hands-free · listening')).toBeOnTheScreen();
});

test('the screen shows the pending set, then the saved set and the rest', async () => {
  const services = await startHandsFree();
  await say(services, 'squat 275 for 5');
  expect(screen.getByText('Say “yes” to save')).toBeOnTheScreen();
  await say(services, 'yes');
  expect(screen.getByText('5 × 275 lb')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: /^Rest 1:5/ })).toBeOnTheScreen();
});

test('a set that was not saved stays on screen, where a tap saves it', async () => {
  const services = await startHandsFree();
  await say(services, 'squat 275 for 5');
  await advanceTime(20_000);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await press('Confirm');
  expect(screen.getByText('Set 1 saved')).toBeOnTheScreen();
});

describe('the question whether to finish', () => {
  async function askToFinish() {
    const services = await startHandsFree();
    for (const transcript of ['squat 275 for 5', 'yes', 'finish workout']) {
      await say(services, transcript);
    }
  }

  test('is confirmed by a tap', async () => {
    await askToFinish();
    await press('Finish');
    expect(screen.getByText(/Workout complete/i)).toBeOnTheScreen();
  });

  test('is declined by a tap', async () => {
    await askToFinish();
    await press('Not yet');
    expect(screen.queryByText('Finish workout?')).not.toBeOnTheScreen();
  });
});

test('minimized, Today shows that the microphone is on and sets still arrive', async () => {
  const services = await startHandsFree();
  await press('Minimize');
  await say(services, 'squat 275 for 5');
  await say(services, 'yes');
  expect(screen.getByText('Microphone is on')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Set 1, 5 × 275 lb/ })).toBeOnTheScreen();
});

test('listening pauses while a sheet with steppers is open', async () => {
  const { speech } = await startHandsFree();
  await press('Minimize');
  await press('Add set');
  await advanceTime(TRANSITION_MS);
  expect(speech.controls.isListening()).toBe(false);
  await press('Save set');
  await advanceTime(TRANSITION_MS);
  expect(speech.controls.isListening()).toBe(true);
});

test('a failing microphone is explained, and Try again resumes', async () => {
  const { speech } = await startHandsFree();
  speech.controls.setFault('busy', true);
  speech.controls.emitError('audio-capture');
  await advanceTime(30_000);
  expect(screen.getByText('The microphone isn’t responding')).toBeOnTheScreen();

  speech.controls.setFault('busy', false);
  await press('Try again');
  expect(speech.controls.isListening()).toBe(true);
});

test('a denied microphone is explained instead of starting', async () => {
  const services = await renderApp({ settings: { handsFreeIntroSeen: true } });
  services.speech.controls.setPermission('denied');
  await press('Hands-free');
  expect(screen.getByText('Repcall can’t hear you')).toBeOnTheScreen();
});

test('Android 12 gets an explanation and tap-to-talk', async () => {
  const services = await renderOnPlatform('android12');
  await press('Hands-free');
  expect(screen.getByText('Hands-free needs Android 13')).toBeOnTheScreen();
  await press('Say a set');
  await say(services, 'squat 275 for 5');
  expect(screen.getByText('Squat · 1 × 5 @ 275 lb')).toBeOnTheScreen();
});

describe('on Android without the offline model', () => {
  async function openIntroduction() {
    const services = await renderOnPlatform('android14');
    await press('Hands-free');
    return services.speech.controls;
  }

  test('hands-free does not start without a choice', async () => {
    await openIntroduction();
    expect(screen.getByRole('button', { name: 'Start listening' })).toBeDisabled();
  });

  test('the download enables on-device listening', async () => {
    const { getStartOptions } = await openIntroduction();
    await press('Download offline speech');
    await press('Start listening');
    expect(getStartOptions().requiresOnDeviceRecognition).toBe(true);
  });

  test('opting in enables listening over the network', async () => {
    const { getStartOptions } = await openIntroduction();
    fireEvent.press(screen.getByRole('switch', { name: 'Hands-free over the internet' }));
    await advanceTime(TRANSITION_MS);
    await press('Start listening');
    expect(getStartOptions().requiresOnDeviceRecognition).toBe(false);
  });
});

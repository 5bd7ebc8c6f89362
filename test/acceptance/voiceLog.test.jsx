import { screen } from '@testing-library/react-native';

import { createEntry, press, renderApp, restartApp } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRANSCRIPT = 'squat 275 for 5';
const ENTRIES = [createEntry('Squat', 5, 275)];
const VOICE_LOG = { transcript: TRANSCRIPT, parsed: { entries: ENTRIES } };

const logByVoice = ({ actions }) =>
  actions.addSets({ entries: ENTRIES, source: 'voice', voiceLog: VOICE_LOG });
const discardPhrase = ({ actions }) => actions.saveVoiceLog({ ...VOICE_LOG, status: 'discarded' });

async function openVoiceLog() {
  await press(/^History/);
  await press('Voice log');
}

async function renderVoiceLog(seed) {
  const services = await renderApp({ seed });
  await openVoiceLog();
  return services;
}

async function chooseOption(label) {
  await press(/^Options for the entry/);
  await press(label);
}

test('the voice log opens from the empty History', async () => {
  await renderVoiceLog();
  expect(screen.getByText('Nothing said yet')).toBeOnTheScreen();
});

test('an entry shows what was heard, what it became and its status', async () => {
  await renderVoiceLog(logByVoice);
  expect(screen.getByText(`“${TRANSCRIPT}”`)).toBeOnTheScreen();
  expect(screen.getByText('Squat · 1 × 5 @ 275 lb')).toBeOnTheScreen();
  expect(screen.getByText('Logged')).toBeOnTheScreen();
});

test('logging a discarded entry saves its set and marks that entry as logged', async () => {
  await renderVoiceLog(discardPhrase);
  await press('Log it');
  await press('Confirm');
  expect(await screen.findByText('Logged')).toBeOnTheScreen();
  expect(screen.queryByText('Discarded')).toBeNull();

  await chooseOption('Open workout');

  expect(await screen.findByLabelText(/^Set 1, 5 × 275 lb, logged by voice/)).toBeOnTheScreen();
});

test('a failed entry opens a preview to complete', async () => {
  await renderVoiceLog(({ actions }) =>
    actions.saveVoiceLog({ transcript: 'is this taken', status: 'failed' }),
  );
  await press('Log it');
  expect(screen.getAllByText('Pick exercise')).not.toHaveLength(0);
});

test('deleting an entry erases its words from storage', async () => {
  const { storage } = await renderVoiceLog(discardPhrase);
  await chooseOption('Delete entry');
  expect(await screen.findByText('Nothing said yet')).toBeOnTheScreen();
  expect([...storage.controls.values.values()].join()).not.toContain(TRANSCRIPT);
});

test('deleting a logged entry keeps its set', async () => {
  await renderVoiceLog(logByVoice);
  await chooseOption('Delete entry');
  await press('Back');
  expect(screen.getByRole('button', { name: /^Quads, .*1 set$/ })).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await renderVoiceLog(discardPhrase);
  await chooseOption('Delete entry');
  await press('Undo');
  expect(await screen.findByText('Squat · 1 × 5 @ 275 lb')).toBeOnTheScreen();
});

describe('an entry that is 15 days old', () => {
  async function reopenAfter15Days(services) {
    await restartApp(services, 15 * DAY_MS);
    await openVoiceLog();
  }

  test('is behind a locked row on the free tier', async () => {
    await reopenAfter15Days(await renderApp({ seed: logByVoice }));
    expect(screen.queryByText(`“${TRANSCRIPT}”`)).toBeNull();
    await press(/1 older entry/);
    expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });

  test('is shown to a subscriber', async () => {
    const services = await renderApp({ seed: logByVoice });
    await services.billing.controls.subscribe({ plan: 'yearly' });
    await reopenAfter15Days(services);
    expect(screen.getByText(`“${TRANSCRIPT}”`)).toBeOnTheScreen();
  });
});

test('a recent entry does not unlock the old workout that it belongs to', async () => {
  await renderVoiceLog(async (appStore) => {
    const [{ workoutId }] = await logByVoice(appStore);
    await appStore.actions.updateWorkoutStart(workoutId, '2026-12-01 18:00');
  });
  await chooseOption('Open workout');
  expect(await screen.findByText('This workout needs Premium')).toBeOnTheScreen();
});

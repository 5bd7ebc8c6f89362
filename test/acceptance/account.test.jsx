import { act, fireEvent, screen } from '@testing-library/react-native';

import { CloudError } from '../../domain/sync/CloudError';
import { renderSignIn, submitLogin } from '../support/renderAccountApp';
import { advanceTime, press, restartApp } from '../support/renderApp';
import { FIRST_LOGIN, SECOND_LOGIN } from '../support/syncDevices';

const SET_TEXT = '5 × 225 lb';
const SHEET_ANIMATION_MS = 1000;

const countUploadedSets = (server, uid) => server.documents.listRecords(uid, 'sets').length;

function failUploads({ cloud }) {
  cloud.controls.setInterceptor((methodName) => {
    if (methodName === 'putRecord') throw new CloudError('unreachable', 'Timeout');
  });
}

async function renderAccount({ isUploadFailing = false } = {}) {
  const app = await renderSignIn();
  if (isUploadFailing) failUploads(app.services);
  await submitLogin(FIRST_LOGIN);
  await press(/^Account/);
  return app;
}

async function switchToSecondAccount() {
  await press('Sign out');
  await press('Sign out');
  await press('Sign in');
  await submitLogin(SECOND_LOGIN);
}

describe('sync status', () => {
  test('Settings shows the pending count and the time of the last sync', async () => {
    await renderSignIn();
    await submitLogin(FIRST_LOGIN);
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText(/0 pending · Last sync: Today, 5:00 PM/)).toBeOnTheScreen();
  });

  test('Settings shows an error with the changes that are waiting', async () => {
    failUploads((await renderSignIn()).services);
    await submitLogin(FIRST_LOGIN);
    expect(screen.getByText(/can’t reach the server.*2 pending/s)).toBeOnTheScreen();
  });

  test('"Sync now" retries a failed sync', async () => {
    const { services } = await renderAccount({ isUploadFailing: true });
    services.cloud.controls.setInterceptor(null);
    await press('Sync now');
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('a free account is led to the paywall, and syncs after buying', async () => {
    const { server } = await renderSignIn();
    server.setPremiumExpiry(server.uid, 0);
    await submitLogin(FIRST_LOGIN);
    await press(/^Sync needs Premium/);
    await press(/^Buy/);
    expect(countUploadedSets(server, server.uid)).toBe(1);
  });

  test('a lapse is shown as a pause', async () => {
    const { server } = await renderAccount();
    server.setPremiumExpiry(server.uid, 0);
    await press('Sync now');
    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();
  });
});

describe('second account', () => {
  test('is asked before anything is uploaded', async () => {
    const { server } = await renderAccount();
    await switchToSecondAccount();
    await advanceTime(60_000);
    expect(screen.getByText('Keep this phone’s workouts?')).toBeOnTheScreen();
    expect(countUploadedSets(server, server.secondUid)).toBe(0);
  });

  test('receives the records after Merge', async () => {
    const { server } = await renderAccount();
    await switchToSecondAccount();
    await press('Merge');
    expect(countUploadedSets(server, server.secondUid)).toBe(1);
  });

  test('is told how many unsynced changes Replace would erase', async () => {
    await renderAccount({ isUploadFailing: true });
    await switchToSecondAccount();
    await press(/^Replace/);
    expect(screen.getByText(/^2 unsynced changes will be lost/)).toBeOnTheScreen();
  });

  test("sees none of the first account's sets after Replace", async () => {
    const { services } = await renderAccount();
    await switchToSecondAccount();
    await press(/^Replace/);
    await press('Erase and replace');
    await restartApp(services);
    expect(screen.queryByText(SET_TEXT)).toBeNull();
  });

  test('can postpone the question and return to it', async () => {
    await renderAccount();
    await switchToSecondAccount();
    await press('Decide later');
    await advanceTime(SHEET_ANIMATION_MS);
    await press('Merge or replace');
    expect(screen.getByText('Keep this phone’s workouts?')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('says that the subscription must be cancelled in the store, and links to it', async () => {
    const { services } = await renderAccount();
    await press('Delete account');
    await press('Manage subscription');
    expect(screen.getByText(/keeps billing you/)).toBeOnTheScreen();
    expect(services.links.controls.opened).toEqual([services.billing.managementUrl]);
  });

  test('removes the cloud data and keeps the sets on the device', async () => {
    const { server, services } = await renderAccount();
    await press('Delete account');
    await press('Delete account');
    await restartApp(services);
    expect(countUploadedSets(server, server.uid)).toBe(0);
    expect(screen.getByText(SET_TEXT)).toBeOnTheScreen();
  });

  test('also erases the device when that is chosen', async () => {
    const { services } = await renderAccount();
    await press('Delete account');
    fireEvent.press(screen.getByRole('switch', { name: 'Also wipe this device' }));
    await press('Delete and wipe device');
    await restartApp(services);
    expect(screen.queryByText(SET_TEXT)).toBeNull();
  });

  test('erases nothing when the server cannot be reached', async () => {
    const { services } = await renderAccount();
    await press('Delete account');
    fireEvent.press(screen.getByRole('switch', { name: 'Also wipe this device' }));
    act(() => services.network.controls.setOnline(false));
    await press('Delete and wipe device');
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
    await restartApp(services);
    expect(screen.getByText(SET_TEXT)).toBeOnTheScreen();
  });
});

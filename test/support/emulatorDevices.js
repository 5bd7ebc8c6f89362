import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { v4 as createUuid } from 'uuid';

import { createEmulatorCloud } from '../../dev/cloud/createEmulatorCloud';
import { startDevice, waitForStatus } from './syncDevices';

// The SDK prints each refused request, and several tests provoke one.
setLogLevel('error');

/** Takes the place of a fake server in the functions of syncDevices.js. */
export const EMULATOR_SERVER = {
  createClient: ({ network }) =>
    createEmulatorCloud({ network, appName: createUuid(), persistence: inMemoryPersistence }),
};

export function createLogin() {
  return { email: `${createUuid()}@repcall.test`, password: 'first-password' };
}

/** Starts a device that has created the account `login`, bought Premium and synced. */
export async function startBuyerDevice(login) {
  const device = await startDevice(EMULATOR_SERVER);
  await device.actions.createAccount(login.email, login.password);
  await device.actions.purchasePlan('yearly');
  await waitForStatus(device, (status) => status === 'synced');
  return device;
}

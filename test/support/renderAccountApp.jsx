import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeNetwork } from '../../dev/fakes/createFakeDeviceServices';
import { createEntry, press, renderApp } from './renderApp';
import { createTestServer } from './syncDevices';

/** Renders the app on a fake cloud with one logged set, and opens the sign-in screen. */
export async function renderSignIn() {
  const server = createTestServer();
  const network = createFakeNetwork();
  const services = await renderApp({
    services: { network, cloud: server.createClient({ network }) },
    seed: ({ actions }) =>
      actions.addSets({ entries: [createEntry('Bench Press', 5, 225)], source: 'manual' }),
  });
  await press('Workout menu');
  await press('Settings');
  await press(/^Sign in/);
  return { server, services };
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function submitLogin({ email, password }, buttonName = 'Sign in') {
  fillField('Email', email);
  fillField('Password', password);
  await press(buttonName);
}

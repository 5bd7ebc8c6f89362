import { screen } from '@testing-library/react-native';

import { press, renderApp, restartApp } from '../support/renderApp';

test('a failed read shows a retry that opens the log', async () => {
  const services = await renderApp();
  services.storage.controls.isReadFailing = true;
  await restartApp(services);
  expect(screen.getByText('Couldn’t open your log')).toBeOnTheScreen();

  services.storage.controls.isReadFailing = false;
  await press('Try again');
  expect(await screen.findByRole('tab', { name: /History/ })).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  const services = await renderApp();
  services.storage.controls.values.set('repcall/value/settings', '{"version":99,"data":{}}');
  await restartApp(services);
  expect(screen.getByText('Update Repcall')).toBeOnTheScreen();
});

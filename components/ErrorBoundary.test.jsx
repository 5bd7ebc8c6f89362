import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

function renderFailingApp(onError) {
  const controls = { isFailing: true };
  function App() {
    if (controls.isFailing) throw new Error('Render failed.');
    return <Text>Today</Text>;
  }
  render(
    <ErrorBoundary onError={onError}>
      <App />
    </ErrorBoundary>,
  );
  return controls;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a render error is passed to onError', () => {
  const onError = jest.fn();
  renderFailingApp(onError);
  expect(onError).toHaveBeenCalledWith(new Error('Render failed.'));
});

test('Reload mounts the app again', async () => {
  const controls = renderFailingApp();
  controls.isFailing = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Reload' }));
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

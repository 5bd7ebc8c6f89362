import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider, useOverlay } from '../../context/OverlayContext';
import { ServicesContext } from '../../context/ServicesContext';
import { Button } from './Button';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

const CLOSE_ANIMATION_MS = 300;

const services = { screenReader: { moveFocus: jest.fn() } };

function SecondSheet() {
  return <Sheet title="Second" />;
}

function FirstSheet({ onDismiss, onClose }) {
  const { openSheet } = useOverlay();
  return (
    <Sheet title="First" onDismiss={onDismiss}>
      <Button label="Open second" onPress={() => openSheet(SecondSheet)} />
      <Button label="Close first" onPress={onClose} />
    </Sheet>
  );
}

function Home({ onDismiss }) {
  const { openSheet, showDialog } = useOverlay();
  return (
    <>
      <Button label="Open first" onPress={() => openSheet(FirstSheet, { onDismiss })} />
      <Button label="Ask" onPress={() => showDialog({ title: 'Sure?', onCancel: onDismiss })} />
    </>
  );
}

function renderHome() {
  const onDismiss = jest.fn();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <OverlayProvider>
          <OverlayHost>
            <Home onDismiss={onDismiss} />
          </OverlayHost>
        </OverlayProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return onDismiss;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(CLOSE_ANIMATION_MS));
}

function mockBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

test('a sheet hides the screen below it from screen readers', async () => {
  renderHome();
  await pressButton('Open first');
  expect(screen.queryByRole('button', { name: 'Open first' })).toBeNull();
});

test.each([
  ['Open first', 'First'],
  ['Ask', 'Sure?'],
])('after "%s", the screen reader moves to the title', async (buttonName, expectedTitle) => {
  renderHome();
  await pressButton(buttonName);
  const [focusedView] = services.screenReader.moveFocus.mock.lastCall;
  expect(focusedView.props.children).toBe(expectedTitle);
});

test('a dialog closes the keyboard', async () => {
  renderHome();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Ask');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a double tap opens one sheet', async () => {
  renderHome();
  const button = screen.getByRole('button', { name: 'Open first' });
  fireEvent.press(button);
  fireEvent.press(button);
  expect(screen.getAllByText('First', { includeHiddenElements: true })).toHaveLength(1);
});

test('the backdrop closes the sheet and calls onDismiss once', async () => {
  const onDismiss = renderHome();
  await pressButton('Open first');
  await pressButton('Close sheet');
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('the backdrop closes only the keyboard while that is open', async () => {
  const onDismiss = renderHome();
  await pressButton('Open first');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await pressButton('Close sheet');
  expect(onDismiss).not.toHaveBeenCalled();
});

test('onClose does not call onDismiss', async () => {
  const onDismiss = renderHome();
  await pressButton('Open first');
  await pressButton('Close first');
  expect(onDismiss).not.toHaveBeenCalled();
});

test('cancelling a dialog calls onCancel', async () => {
  const onCancel = renderHome();
  await pressButton('Ask');
  await pressButton('Cancel');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button closes only the top sheet', async () => {
    const backHandlers = mockBackButton();
    renderHome();
    await pressButton('Open first');
    await pressButton('Open second');
    await act(async () => [...backHandlers].at(-1)());
    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  test('a closed sheet releases the back button', async () => {
    const backHandlers = mockBackButton();
    renderHome();
    await pressButton('Open first');
    await pressButton('Close first');
    expect(backHandlers.size).toBe(0);
  });
}

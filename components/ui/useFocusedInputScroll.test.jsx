import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const SCROLL_VIEW_BOTTOM = 400;

/** Opens the keyboard for an input that ends at `inputBottom`, and returns the `scrollTo` mock. */
function showKeyboard({ inputBottom, isInScrollView = true }) {
  const scrollView = {
    scrollTop: 50,
    scrollTo: jest.fn(),
    contains: () => isInScrollView,
    getBoundingClientRect: () => ({ bottom: SCROLL_VIEW_BOTTOM }),
  };
  const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  renderHook(() => useFocusedInputScroll({ current: scrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('an input under the keyboard is scrolled above it', () => {
  expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 182 });
});

test('a visible input is not scrolled', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

test('an input of another screen or sheet is ignored', () => {
  expect(showKeyboard({ inputBottom: 500, isInScrollView: false })).not.toHaveBeenCalled();
});

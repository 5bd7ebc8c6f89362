import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './createNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const emitState = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test('an unknown connection counts as online', () => {
  const network = createNetwork();
  emitState(null);
  expect(network.isOnline()).toBe(true);
});

test('a listener hears only changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  [true, false, false, true].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

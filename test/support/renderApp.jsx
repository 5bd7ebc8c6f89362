import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../app/App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedServices } from '../../dev/sample/seedServices';

export { createEntry, getExerciseId, logPastWorkout } from '../../dev/sample/seedServices';

/** A Friday afternoon, local time. Every whole-app test starts then, on fake timers. */
export const TEST_START_TIME = new Date(2027, 0, 15, 17, 0).getTime();

const SETTLE_DURATION_MS = 50;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

/** Advances the fake timers and lets every promise and render that follows complete. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the button or tab with this accessible name, once it is on screen. */
export async function press(name) {
  fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

async function launchApp(services) {
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(SETTLE_DURATION_MS);
}

/** Settles `promise`, which may wait for fake timers. */
async function runWithTimers(promise) {
  let isSettled = false;
  const result = promise.finally(() => {
    isSettled = true;
  });
  result.catch(() => {});
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return result;
}

/**
 * Renders the whole app on fakes, and returns its `services`.
 * `seed(appStore, services)` stores data and sets up the fakes before launch.
 */
export async function renderApp({ isOnboarded = true, settings, seed, services: overrides } = {}) {
  const services = createFakeServices(overrides);
  await runWithTimers(
    seedServices(services, async (appStore) => {
      if (isOnboarded) await appStore.actions.updateSettings({ onboarded: true, ...settings });
      await seed?.(appStore, services);
    }),
  );
  await launchApp(services);
  return services;
}

/** Closes the app and launches it again on the same storage, `closedDurationMs` later. */
export async function restartApp(services, closedDurationMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + closedDurationMs);
  await launchApp(services);
}

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createAppStore } from '../../store/createAppStore';

export { createEntry, getExerciseId, logPastWorkout } from '../../dev/sample/seedServices';

const startedStores = [];

afterEach(() => {
  for (const appStore of startedStores.splice(0)) appStore.stop();
});

/**
 * Starts a store on fakes, except for `serviceOverrides`, and waits for all history. To restart
 * the app, pass the `services` of an earlier store.
 */
export async function startTestStore(serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  const appStore = createAppStore(services);
  startedStores.push(appStore);
  await appStore.start();
  const select = (selector, ...args) => selector(appStore.store.getState(), ...args);
  return { ...appStore, services, select };
}

import { createStore } from 'zustand';

import { createFakeCloudServer } from '../fakes/cloud/createFakeCloudServer';
import { createEntry, getExerciseId, logPastWorkout, seedServices } from '../sample/seedServices';
import { createPreviewServices } from './createPreviewServices';
import { getSelectedDataSource, loadDataSource, openDataSource } from './dataSources';

/** The preview's state and controls, for the dev panel, browser tests and screenshot scenes. */
export function createPreview() {
  const dataSource = getSelectedDataSource();
  const store = createStore(() => ({
    dataSource,
    services: createPreviewServices(openDataSource(dataSource)),
    launchCount: 0,
    isRunning: true,
  }));

  /** Closes the app, runs `task`, and launches the app again. */
  async function restart(task) {
    store.setState({ isRunning: false });
    try {
      await task?.();
    } finally {
      store.setState(({ launchCount }) => ({ launchCount: launchCount + 1, isRunning: true }));
    }
  }

  const preview = {
    store,
    restart,
    createFakeCloudServer,
    createEntry,
    getExerciseId,
    logPastWorkout,
    get services() {
      return store.getState().services;
    },
    replaceServices: (overrides) =>
      restart(() => store.setState({ services: { ...preview.services, ...overrides } })),
    selectDataSource: (name) =>
      restart(async () => {
        const services = createPreviewServices(await loadDataSource(name));
        store.setState({ dataSource: name, services });
      }),
    /** Runs `seed(appStore, preview)` on the stored data while the app is closed. */
    seed: (seed) =>
      restart(() => seedServices(preview.services, (appStore) => seed(appStore, preview))),
  };
  return preview;
}

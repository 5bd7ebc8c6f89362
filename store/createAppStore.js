import { createStore } from 'zustand/vanilla';

import { createAccountSlice } from './account/createAccountSlice';
import { createTimeSlice } from './createTimeSlice';
import { createExerciseSlice } from './exercises/createExerciseSlice';
import { createDatabase } from './persistence/createDatabase';
import { INITIAL_STORAGE_STATE } from './persistence/createDocumentCache';
import { createPremiumSlice } from './premium/createPremiumSlice';
import { createRestSlice } from './rest/createRestSlice';
import { createRoutineSlice } from './routines/createRoutineSlice';
import { createSettingsSlice } from './settings/createSettingsSlice';
import { createSyncSlice } from './sync/createSyncSlice';
import { createTransferSlice } from './transfer/createTransferSlice';
import { createVoiceSlice } from './voice/createVoiceSlice';
import { createSetSlice } from './workouts/createSetSlice';
import { createVoiceLogSlice } from './workouts/createVoiceLogSlice';
import { createWorkoutSlice } from './workouts/createWorkoutSlice';

// Each returns `{ initialState?, actions?, start? }`. Slices start in this order, once the settings
// and recent workouts have loaded; `start` may return a cleanup function.
const SLICE_FACTORIES = [
  createTimeSlice,
  createSettingsSlice,
  createExerciseSlice,
  createWorkoutSlice,
  createSetSlice,
  createVoiceLogSlice,
  createRestSlice,
  createRoutineSlice,
  createPremiumSlice,
  createAccountSlice,
  createSyncSlice,
  createTransferSlice,
  createVoiceSlice,
];

export function createAppStore(services) {
  const store = createStore(() => INITIAL_STORAGE_STATE);
  const database = createDatabase(services, store);
  const actions = {};
  const slices = SLICE_FACTORIES.map((create) => create({ store, services, database, actions }));
  for (const slice of slices) {
    Object.assign(actions, slice.actions);
    store.setState({ ...slice.initialState });
  }

  let cleanups = [];
  let isStopped = false;

  async function runLoadStep(load) {
    try {
      await load();
      return true;
    } catch (error) {
      store.setState({
        storageStatus: error.code === 'newerFormat' ? 'newerFormat' : 'readFailed',
      });
      return false;
    }
  }

  /** Resolves when all history has loaded, or when `storageStatus` reports why it could not. */
  async function start() {
    if (!(await runLoadStep(database.loadRecent)) || isStopped) return;
    store.setState({ storageStatus: 'ready' });
    cleanups = slices.map((slice) => slice.start?.());
    await runLoadStep(database.loadHistory);
  }

  function stop() {
    isStopped = true;
    for (const cleanup of cleanups.splice(0)) cleanup?.();
  }

  return { store, actions, database, start, stop };
}

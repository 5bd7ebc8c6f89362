import { selectAccountUser } from '../account/accountSelectors';
import { createOwnershipActions } from './createOwnershipActions';
import { createSyncRunner } from './createSyncRunner';
import { createSyncState, INITIAL_SYNC_STATE } from './createSyncState';
import { selectSyncableUid } from './syncSelectors';

export function createSyncSlice({ store, services, database, actions }) {
  const { cloud, network, appState } = services;
  const syncState = createSyncState({ store, database });
  const runner = createSyncRunner({ store, services, database, actions, syncState });
  const { claimUnownedData, ...ownershipActions } = createOwnershipActions({
    store,
    database,
    actions,
    syncState,
  });

  function claimData() {
    return claimUnownedData().catch((error) => syncState.update({ errorCode: error.code }));
  }

  // Claims again, because sync cannot start if storing the owner failed at sign-in.
  async function syncNow() {
    await claimData();
    await runner.syncNow();
  }

  function handleStateChange(state, previousState) {
    if (selectSyncableUid(state) !== selectSyncableUid(previousState)) {
      runner.cancel();
      runner.syncNow();
    }
    if (selectAccountUser(state)?.uid !== selectAccountUser(previousState)?.uid) claimData();
    if (state.pendingCount > previousState.pendingCount) runner.handleLocalChange();
  }

  function handleNetworkChange(isOnline) {
    syncState.update({ isOnline });
    if (isOnline) syncNow();
  }

  function start() {
    syncState.publishStored();
    syncState.update({ isOnline: network.isOnline() });
    const unsubscribers = [
      store.subscribe(handleStateChange),
      network.subscribe(handleNetworkChange),
      // The system may suspend the app before a scheduled sync, so leaving it syncs as well.
      appState.subscribe((isActive) => {
        if (isActive || store.getState().pendingCount > 0) syncNow();
      }),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      runner.stop();
    };
  }

  return {
    initialState: { sync: INITIAL_SYNC_STATE },
    actions: { ...ownershipActions, syncNow },
    start: cloud ? start : undefined,
  };
}

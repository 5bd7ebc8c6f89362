import { isDeepEqual } from '../../domain/sync/conflictResolution';

const VALUE_NAME = 'sync';
const NO_PROGRESS = { cursors: {}, lastSyncedAt: null, unreadableValueCount: 0 };
// Matches no account, so the next one to sign in is asked before it receives the records.
const UNKNOWN_OWNER = { uid: null, email: null };
const NO_ERROR = { errorCode: null, refusedCount: 0 };

export const INITIAL_SYNC_STATE = {
  ...NO_ERROR,
  owner: null,
  /** The account that has to choose between merging and replacing the owner's records. */
  askedUid: null,
  lastSyncedAt: null,
  isOnline: true,
  isRunning: false,
  progress: null,
};

/** Keeps `state.sync`, and stores its owner and last sync time together with the pull cursors. */
export function createSyncState({ store, database }) {
  function getStored() {
    const owner = database.isValueUnreadable(VALUE_NAME) ? UNKNOWN_OWNER : null;
    return { ...NO_PROGRESS, owner, ...database.getValue(VALUE_NAME) };
  }

  function update(changes) {
    store.setState((state) => ({ sync: { ...state.sync, ...changes } }));
  }

  function publishStored() {
    const { owner, lastSyncedAt } = getStored();
    update({ owner, lastSyncedAt });
  }

  async function save(getChanges) {
    await database.updateValue(VALUE_NAME, () => ({ ...getStored(), ...getChanges() }));
    publishStored();
  }

  async function saveCursor(collection, cursor) {
    if (isDeepEqual(getStored().cursors[collection], cursor)) return;
    await save(() => ({ cursors: { ...getStored().cursors, [collection]: cursor } }));
  }

  /** The cloud still has what became unreadable on this device, but behind the cursors. */
  async function rewindAfterCorruption() {
    const { unreadableValueCount } = store.getState();
    if (unreadableValueCount <= getStored().unreadableValueCount) return;
    await save(() => ({ cursors: {}, unreadableValueCount }));
  }

  return {
    getStored,
    rewindAfterCorruption,
    update,
    publishStored,
    saveCursor,
    saveLastSyncedAt: (lastSyncedAt) => save(() => ({ lastSyncedAt })),
    /** Gives the local records to `owner`, whose cloud data is then read from its start. */
    async resetTo(owner) {
      await save(() => ({ ...NO_PROGRESS, owner }));
      update({ ...NO_ERROR, askedUid: null });
    },
  };
}

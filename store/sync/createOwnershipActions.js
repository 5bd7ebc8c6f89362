import { selectAccountUser } from '../account/accountSelectors';

const toOwner = ({ uid, email }) => ({ uid, email });

/**
 * Decides which account the local records belong to. In each action the owner changes last, so
 * that after a crash the question is asked again.
 */
export function createOwnershipActions({ store, database, actions, syncState }) {
  const getUser = () => selectAccountUser(store.getState());

  /** The first account takes the records without a question, and so does any if there are none. */
  async function claimUnownedData() {
    const user = getUser();
    const { owner } = syncState.getStored();
    if (!user || owner?.uid === user.uid) return;
    await database.waitForHistory();
    if (getUser()?.uid !== user.uid) return;
    if (owner && database.hasRecords()) syncState.update({ askedUid: user.uid });
    else await syncState.resetTo(toOwner(user));
  }

  /** Adds the local records to the signed-in account. */
  async function mergeLocalData() {
    const owner = toOwner(getUser());
    await database.markAllPending();
    await syncState.resetTo(owner);
  }

  async function eraseRecords(nextOwner) {
    // Should the app stop halfway, the previous owner downloads what is missing.
    await syncState.resetTo(syncState.getStored().owner);
    await database.eraseRecords();
    await actions.forgetImports();
    await actions.updateSettings({ reportedUnreadableValueCount: 0 });
    await syncState.resetTo(nextOwner);
  }

  /** Treats the signed-in account's cloud data as gone: every local record is queued again. */
  async function forgetCloudCopy() {
    const { owner } = syncState.getStored();
    if (owner?.uid !== getUser().uid) return;
    await database.markAllPending();
    await syncState.resetTo(owner);
  }

  return {
    claimUnownedData,
    mergeLocalData,
    forgetCloudCopy,
    /** Erases the local records, so that the signed-in account's take their place. */
    replaceLocalData: () => eraseRecords(toOwner(getUser())),
    /** Erases the local records of a signed-out device. */
    wipeDevice: () => eraseRecords(null),
  };
}

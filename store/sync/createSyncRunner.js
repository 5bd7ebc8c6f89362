import { PULL_OVERLAP_MS } from '../../domain/sync/pullCursor';
import { getRetryDelayMs } from '../../domain/sync/retryDelay';
import { createSyncSession } from './createSyncSession';
import { runSync } from './runSync';
import { selectSyncableUid } from './syncSelectors';

/** Lets the sets of one spoken phrase, or a quick correction, share a sync. */
export const CHANGE_DELAY_MS = 2000;

// A transfer this large is followed by pulls until its records have left the overlap, so that
// the sync of the next set does not read them all again.
const LARGE_TRANSFER_COUNT = 100;

/** Runs one sync at a time, and schedules the next one. */
export function createSyncRunner({ store, services, database, actions, syncState }) {
  const { cloud, network, clock } = services;
  let activeRun = null;
  let timer = null;
  let failureCount = 0;
  let isStopped = false;

  function schedule(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(syncNow, delayMs);
  }

  function finishRun({ errorCode, refusedCount = 0, transferredCount }) {
    activeRun = null;
    failureCount = errorCode ? failureCount + 1 : 0;
    syncState.update({ isRunning: false, progress: null, errorCode, refusedCount });

    if (errorCode) schedule(getRetryDelayMs(failureCount));
    else if (store.getState().pendingCount > 0) schedule(CHANGE_DELAY_MS);
    else if (transferredCount >= LARGE_TRANSFER_COUNT) schedule(PULL_OVERLAP_MS + CHANGE_DELAY_MS);
  }

  async function executeRun(session) {
    let result;
    try {
      await database.waitForHistory();
      const counts = await runSync(session, { syncState, clock });
      result = { ...counts, errorCode: counts.refusedCount > 0 ? 'recordsRefused' : null };
    } catch (error) {
      result = { errorCode: error.code ?? 'unknown' };
    }
    if (activeRun?.session === session) finishRun(result);
  }

  function startRun() {
    const uid = selectSyncableUid(store.getState());
    if (isStopped || !uid || !network.isOnline()) return undefined;

    clearTimeout(timer);
    const verifyEntitlement = actions.verifyAccountEntitlement;
    const session = createSyncSession({ uid, cloud, database, verifyEntitlement });
    activeRun = { session, completion: executeRun(session) };
    syncState.update({ isRunning: true });
    return activeRun?.completion;
  }

  /** Resolves once a sync that began after this call has ended. Failures go to `state.sync`. */
  async function syncNow() {
    // A run in progress may be past the pull, or hanging on a connection that has since returned.
    if (activeRun) await activeRun.completion;
    await (activeRun ? activeRun.completion : startRun());
  }

  /** Schedules a sync for a local change, unless one is running or backing off. */
  function handleLocalChange() {
    const isBackingOff = failureCount > 0 && store.getState().sync.errorCode !== 'recordsRefused';
    if (!activeRun && !isBackingOff && selectSyncableUid(store.getState())) {
      schedule(CHANGE_DELAY_MS);
    }
  }

  /** Discards the running sync, the scheduled one and the last error. */
  function cancel() {
    clearTimeout(timer);
    activeRun?.session.cancel();
    activeRun = null;
    failureCount = 0;
    syncState.update({ isRunning: false, progress: null, errorCode: null, refusedCount: 0 });
  }

  function stop() {
    isStopped = true;
    cancel();
  }

  return { syncNow, handleLocalChange, cancel, stop };
}

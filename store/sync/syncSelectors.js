import { createSelector } from 'reselect';

import { selectAccountUser, selectIsEntitledToSync } from '../account/accountSelectors';

export const selectPendingCount = (state) => state.pendingCount;

/** `{ uid, email }` of the account that the local records belong to, or null. */
export const selectDataOwner = (state) => state.sync.owner;

/** `{ direction: 'download' | 'upload', doneCount, totalCount }` during a long sync, or null. */
export const selectSyncProgress = (state) => state.sync.progress;

function selectIsUserOwner(state) {
  const user = selectAccountUser(state);
  return user !== null && user.uid === selectDataOwner(state)?.uid;
}

const selectLastSyncedAt = (state) => (selectIsUserOwner(state) ? state.sync.lastSyncedAt : null);

/** The uid of the account that the local records may be synced with, or null. */
export function selectSyncableUid(state) {
  const canSync =
    selectIsUserOwner(state) && !state.account.isDeleting && selectIsEntitledToSync(state);
  return canSync ? selectAccountUser(state).uid : null;
}

function getUnentitledStatus({ entitlement, hasVerificationFailed }) {
  if (entitlement) return 'paused';
  return hasVerificationFailed ? 'unverified' : 'verifying';
}

export function selectSyncStatus(state) {
  const { account, sync } = state;
  if (!account.isAvailable) return 'unavailable';
  if (!account.isLoaded) return 'loading';
  if (!account.user) return 'signedOut';
  if (!selectIsEntitledToSync(state)) return getUnentitledStatus(account);
  if (sync.askedUid === account.user.uid) return 'needsChoice';
  if (!sync.isOnline) return 'offline';
  if (sync.isRunning) return 'syncing';
  if (sync.errorCode) return 'failed';
  return state.pendingCount > 0 || selectLastSyncedAt(state) === null ? 'waiting' : 'synced';
}

/** What the status of sync is described with. `lastSyncedAt` is null for another account's data. */
export const selectSyncSummary = createSelector(
  [
    selectSyncStatus,
    selectPendingCount,
    selectSyncProgress,
    selectLastSyncedAt,
    (state) => state.sync.errorCode,
    (state) => state.sync.refusedCount,
    (state) => state.account.proofErrorCode,
  ],
  (status, pendingCount, progress, lastSyncedAt, errorCode, refusedCount, proofErrorCode) => ({
    status,
    pendingCount,
    progress,
    lastSyncedAt,
    errorCode,
    refusedCount,
    proofErrorCode,
  }),
);

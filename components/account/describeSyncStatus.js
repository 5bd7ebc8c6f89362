import { toLocalTime } from '../../utils/calendar';
import { formatRelativeDay, formatTimeOfDay } from '../../utils/formatDate';
import { formatCount, formatNumber } from '../../utils/formatNumber';

const PROOF_ERROR_MESSAGES = {
  purchaseOwnedByAnotherAccount:
    'This phone’s subscription belongs to another Repcall account. Sign in with that one to sync.',
  invalidProof: 'The store didn’t confirm this phone’s subscription. Your log is safe here.',
};

const FAILURE_MESSAGES = {
  unreachable: 'We can’t reach the server. Your log is safe here, and we’ll keep trying.',
  storeUnavailable: 'The store didn’t confirm your subscription. We’ll keep trying.',
  writeFailed: 'Your phone is out of space. Free some up, and sync will continue.',
};

function describePause({ proofErrorCode, lastSyncedAt }) {
  const paused = { icon: 'pause', tone: 'warning', title: 'Sync is paused' };
  if (proofErrorCode) {
    return { ...paused, message: PROOF_ERROR_MESSAGES[proofErrorCode], action: 'verify' };
  }
  if (lastSyncedAt !== null) {
    const message = 'Premium has ended. Nothing was deleted, and sync picks up when you renew.';
    return { ...paused, message, action: 'subscribe' };
  }
  return {
    icon: 'lock-closed',
    tone: 'accent',
    title: 'Sync needs Premium',
    message: 'Back up your log and keep it the same on all your devices.',
    action: 'subscribe',
    isLocked: true,
  };
}

function describeProgress({ progress }) {
  const syncing = { icon: 'sync', tone: 'accent' };
  if (!progress) {
    return { ...syncing, title: 'Syncing…', message: 'Checking for changes.', action: 'sync' };
  }
  const { direction, doneCount, totalCount } = progress;
  return {
    ...syncing,
    title: direction === 'upload' ? 'Backing up your log…' : 'Downloading your log…',
    message: `${formatNumber(doneCount)} of ${formatCount(totalCount, 'item')}. You can keep logging.`,
    action: null,
  };
}

function describeFailure({ errorCode, refusedCount }) {
  const message =
    errorCode === 'recordsRefused'
      ? `The server refused ${formatCount(refusedCount, 'change')}. Nothing is lost, and everything else has synced.`
      : (FAILURE_MESSAGES[errorCode] ?? 'Your log is safe here, and we’ll keep trying.');
  return { icon: 'alert-circle', tone: 'danger', title: 'Couldn’t sync', message, action: 'sync' };
}

const DESCRIBERS = {
  verifying: () => ({
    icon: 'sync',
    tone: 'accent',
    title: 'Checking your subscription…',
    message: 'This takes a moment.',
    action: null,
  }),
  unverified: () => ({
    icon: 'cloud-offline',
    tone: 'warning',
    title: 'Couldn’t check your subscription',
    message: 'We can’t reach the server. Your log is safe here.',
    action: 'verify',
  }),
  paused: describePause,
  needsChoice: () => ({
    icon: 'git-merge',
    tone: 'warning',
    title: 'Sync needs your answer',
    message: 'The workouts on this phone came from another account.',
    action: 'choose',
  }),
  offline: () => ({
    icon: 'cloud-offline',
    tone: 'neutral',
    title: 'Offline',
    message: 'Keep logging. Everything syncs when you’re back online.',
    action: null,
  }),
  syncing: describeProgress,
  failed: describeFailure,
  waiting: () => ({
    icon: 'cloud-upload',
    tone: 'accent',
    title: 'About to sync',
    message: 'Your latest changes go up in a moment.',
    action: 'sync',
  }),
  synced: () => ({
    icon: 'cloud-done',
    tone: 'success',
    title: 'Up to date',
    message: 'Your whole log is backed up.',
    action: 'sync',
  }),
};

/**
 * Returns `{ icon, tone, title, message, action, isLocked }` for the sync summary of a signed-in
 * lifter. `action` is 'sync', 'verify', 'subscribe', 'choose' or null. `isLocked` is true for a free
 * account that has never synced.
 */
export function describeSyncStatus(summary) {
  return DESCRIBERS[summary.status](summary);
}

/** "Today, 6:05 PM" or "Never" */
export function formatLastSync(lastSyncedAt, today) {
  if (lastSyncedAt === null) return 'Never';
  const localTime = toLocalTime(lastSyncedAt);
  return `${formatRelativeDay(localTime.slice(0, 10), today)}, ${formatTimeOfDay(localTime)}`;
}

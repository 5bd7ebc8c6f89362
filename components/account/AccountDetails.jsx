import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectSyncSummary } from '../../store/sync/syncSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { describeSyncStatus, formatLastSync } from './describeSyncStatus';
import { SyncStatusCard } from './SyncStatusCard';
import { VerifyEmailNotice } from './VerifyEmailNotice';

function SyncDetails({ summary: { lastSyncedAt, pendingCount } }) {
  const today = useAppState(selectToday);

  return (
    <ListGroup label="Sync" footer="Includes exercises, routines and the voice log.">
      <ListRow icon="time-outline" title="Last sync" value={formatLastSync(lastSyncedAt, today)} />
      <ListRow
        icon="cloud-upload-outline"
        title="Pending"
        value={pendingCount > 0 ? formatCount(pendingCount, 'change') : 'None'}
      />
    </ListGroup>
  );
}

export function AccountDetails({ user }) {
  const actions = useActions();
  const { openSheet, showDialog } = useOverlay();
  const summary = useAppState(selectSyncSummary);
  const [signOut] = useAsyncAction(actions.signOut, 'Couldn’t sign out. Try again.');

  function confirmSignOut() {
    const pendingText = formatCount(summary.pendingCount, 'change');
    const hasUnsyncedChanges = summary.pendingCount > 0 && summary.lastSyncedAt !== null;
    const reminder = hasUnsyncedChanges ? ` ${pendingText} will sync when you sign back in.` : '';
    showDialog({
      icon: 'log-out-outline',
      title: 'Sign out?',
      message: `Your workouts stay on this phone.${reminder}`,
      actions: [{ label: 'Sign out', onPress: signOut }],
    });
  }

  return (
    <>
      <SyncStatusCard summary={summary} />
      {!user.isEmailVerified && <VerifyEmailNotice />}
      {!describeSyncStatus(summary).isLocked && <SyncDetails summary={summary} />}
      <ListGroup label="Sign-in">
        <ListRow icon="mail-outline" title="Email" subtitle={user.email} />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => openSheet(DeleteAccountSheet, { email: user.email })}
        />
      </ListGroup>
    </>
  );
}

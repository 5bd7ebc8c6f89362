import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectSyncSummary } from '../../store/sync/syncSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { formatLastSync } from './describeSyncStatus';
import { SyncStatusCard } from './SyncStatusCard';
import { VerifyEmailNotice } from './VerifyEmailNotice';

export function AccountDetails({ user }) {
  const actions = useActions();
  const { openSheet, showDialog } = useOverlay();
  const summary = useAppState(selectSyncSummary);
  const today = useAppState(selectToday);
  const [signOut] = useAsyncAction(actions.signOut, 'Couldn’t sign out. Try again.');
  const pendingText = formatCount(summary.pendingCount, 'change');

  function confirmSignOut() {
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
      <ListGroup label="Sync" footer="Workouts, exercises, routines and voice logs all sync.">
        <ListRow
          icon="time-outline"
          title="Last sync"
          value={formatLastSync(summary.lastSyncedAt, today)}
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Pending"
          value={summary.pendingCount > 0 ? pendingText : 'None'}
        />
      </ListGroup>
      {!user.isEmailVerified && <VerifyEmailNotice />}
      <ListGroup label="Sign-in">
        <ListRow icon="mail-outline" title="E-mail" subtitle={user.email} />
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

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectAccountUser } from '../../store/account/accountSelectors';
import { selectSyncSummary } from '../../store/sync/syncSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatNumber } from '../../utils/formatNumber';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { describeSyncStatus, formatLastSync } from './describeSyncStatus';
import { SyncProgressBar } from './SyncProgressBar';

const LABEL = 'Account and sync';

const SIGN_IN_SUBTITLES = {
  unavailable: 'Unavailable in this version',
  loading: 'Checking your account…',
  signedOut: 'For sync and restoring purchases',
};

function SyncRow({ summary }) {
  const navigation = useNavigation();
  const today = useAppState(selectToday);
  const { icon, tone, title, message, isLocked } = describeSyncStatus(summary);
  const { status, progress, pendingCount, lastSyncedAt } = summary;
  const figures = `${formatNumber(pendingCount)} pending · Last sync: ${formatLastSync(lastSyncedAt, today)}`;

  let subtitle = figures;
  if (progress || isLocked) subtitle = message;
  else if (status === 'failed') subtitle = `${message}\n${figures}`;

  function openDetails() {
    if (isLocked) navigation.navigate('Paywall', { feature: 'sync' });
    else navigation.navigate('Account');
  }

  return (
    <View>
      <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} onPress={openDetails} />
      {progress && <SyncProgressBar progress={progress} style={styles.progress} />}
    </View>
  );
}

export function AccountSettingsSection() {
  const actions = useActions();
  const navigation = useNavigation();
  const user = useAppState(selectAccountUser);
  const summary = useAppState(selectSyncSummary);

  if (!user) {
    return (
      <ListGroup label={LABEL}>
        <ListRow
          icon="person-outline"
          title="Sign in"
          subtitle={SIGN_IN_SUBTITLES[summary.status]}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup label={LABEL}>
      <ListRow
        icon="person-outline"
        title="Account"
        subtitle={user.email}
        onPress={() => navigation.navigate('Account')}
      />
      <SyncRow summary={summary} />
      {describeSyncStatus(summary).action === 'sync' && (
        <ListRow
          icon="refresh-outline"
          title="Sync now"
          hasChevron={false}
          onPress={() => actions.syncNow()}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});

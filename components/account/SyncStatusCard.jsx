import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { describeSyncStatus } from './describeSyncStatus';
import { SyncActionButton } from './SyncActionButton';
import { SyncProgressBar } from './SyncProgressBar';

export function SyncStatusCard({ summary }) {
  const { icon, tone, title, message, action } = describeSyncStatus(summary);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.status}>
        <IconBadge icon={icon} tone={tone} size={52} />
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="muted" isTabular={Boolean(summary.progress)}>
            {message}
          </Text>
        </View>
      </View>
      {summary.progress && <SyncProgressBar progress={summary.progress} />}
      <SyncActionButton action={action} isSyncing={summary.status === 'syncing'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesContext';
import { useActions, useAppState } from '../../../context/StoreContext';
import { selectVoiceField } from '../../../store/voice/voiceSelectors';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { BLOCK_MESSAGES } from '../blockMessages';
import { OfflineModelRow, VoiceSwitchRow } from '../VoiceSettingRows';

/** Says why hands-free has stopped listening, and offers the remedy. */
export function BlockedCard({ blockReason }) {
  const { links } = useServices();
  const { retryHandsFree } = useActions();
  const { canDownloadModel } = useAppState(selectVoiceField, 'capabilities');
  const { icon, title, message, opensSettings } = BLOCK_MESSAGES[blockReason];

  return (
    <View style={styles.cards}>
      <Card>
        <EmptyState
          icon={icon}
          tone="danger"
          title={title}
          message={message}
          actionLabel={opensSettings ? 'Open Settings' : 'Try again'}
          onAction={opensSettings ? () => links.openSettings() : retryHandsFree}
          style={styles.message}
        />
      </Card>
      {blockReason === 'networkNotAllowed' && (
        <ListGroup>
          {canDownloadModel && <OfflineModelRow />}
          <VoiceSwitchRow name="networkHandsFree" />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  message: { paddingVertical: SPACING.sm },
});

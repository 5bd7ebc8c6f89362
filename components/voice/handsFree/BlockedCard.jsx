import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useServices } from '../../../context/ServicesContext';
import { useActions, useAppState } from '../../../context/StoreContext';
import { selectVoiceField } from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge } from '../../ui/IconBadge';
import { ListGroup } from '../../ui/ListGroup';
import { Text } from '../../ui/Text';
import { BLOCK_MESSAGES } from '../blockMessages';
import { OfflineModelRow, VoiceSwitchRow } from '../VoiceSettingRows';
import { useIsShortScreen } from '../useIsShortScreen';

/** The choices come first here, because trying again rarely helps. */
function EngineChoice() {
  const { retryHandsFree } = useActions();
  const { canDownloadModel } = useAppState(selectVoiceField, 'capabilities');
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.choice}>
      <View style={styles.heading}>
        {!isShortScreen && <IconBadge icon="cloud-offline" tone="danger" size={64} />}
        <Text role="heading" variant="heading" align="center">
          {BLOCK_MESSAGES.networkNotAllowed.title}
        </Text>
        <Text color="muted" align="center">
          Choose another way to keep listening.
        </Text>
      </View>
      <ListGroup>
        {canDownloadModel && <OfflineModelRow />}
        <VoiceSwitchRow name="networkHandsFree" />
      </ListGroup>
      <Button label="Try again" variant="text" onPress={retryHandsFree} />
    </View>
  );
}

/** Says why hands-free has stopped listening, and offers the remedy. */
export function BlockedCard({ blockReason }) {
  const { links } = useServices();
  const { retryHandsFree } = useActions();
  if (blockReason === 'networkNotAllowed') return <EngineChoice />;

  const { icon, title, message, opensSettings } = BLOCK_MESSAGES[blockReason];
  return (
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
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm },
  choice: { gap: SPACING.md },
  message: { paddingVertical: SPACING.sm },
});

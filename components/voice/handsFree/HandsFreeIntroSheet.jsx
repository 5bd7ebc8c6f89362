import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useActions, useAppState } from '../../../context/StoreContext';
import { selectHasHandsFreeEngine } from '../../../store/voice/handsFreeSelectors';
import { selectVoiceField } from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { OfflineModelRow, VoiceSwitchRow } from '../VoiceSettingRows';

const STEPS = [
  {
    icon: 'mic',
    title: 'Say each set',
    subtitle: 'Repcall reads it back, and “yes” saves it. No answer? Say it again.',
  },
  {
    icon: 'phone-portrait',
    title: 'Keep Repcall on screen',
    subtitle: 'Prop the phone up nearby. Locking it or switching apps pauses listening.',
  },
  {
    icon: 'shield-checkmark',
    title: 'Only sets are kept',
    subtitle: 'Other talk is ignored, and audio is never stored.',
  },
];

/** Shown on first use, and whenever hands-free has no recognizer that it may use. */
export function HandsFreeIntroSheet({ onStart, onClose }) {
  const { updateSettings } = useActions();
  const { isOnDeviceAvailable, canDownloadModel } = useAppState(selectVoiceField, 'capabilities');
  const hasEngine = useAppState(selectHasHandsFreeEngine);

  function startListening() {
    // If this write fails, the sheet merely shows again next time.
    updateSettings({ handsFreeIntroSeen: true }).catch(() => {});
    onClose();
    onStart();
  }

  const footer = (
    <>
      {!hasEngine && (
        <Text variant="caption" color="warning" align="center">
          {canDownloadModel
            ? 'First download offline speech, or allow the internet.'
            : 'This phone has no offline speech, so allow the internet first.'}
        </Text>
      )}
      <Button label="Start listening" icon="mic" disabled={!hasEngine} onPress={startListening} />
    </>
  );

  return (
    <Sheet title="Hands-free" subtitle="A whole workout without a touch" footer={footer}>
      {!isOnDeviceAvailable && (
        <ListGroup variant="inset">
          {canDownloadModel && <OfflineModelRow />}
          <VoiceSwitchRow name="networkHandsFree" />
        </ListGroup>
      )}
      <View>
        {STEPS.map((step) => (
          <ListRow key={step.title} {...step} style={styles.step} />
        ))}
      </View>
      <ListGroup variant="inset">
        <VoiceSwitchRow name="autoConfirm" />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { paddingHorizontal: 0, paddingVertical: SPACING.sm } });

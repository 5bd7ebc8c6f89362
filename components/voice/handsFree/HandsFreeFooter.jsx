import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/tokens';
import { useActions, useAppState } from '../../../context/StoreContext';
import {
  selectHandsFreeCaption,
  selectHandsFreeHints,
  selectListeningPhase,
} from '../../../store/voice/handsFreeSelectors';
import { selectPreviewView } from '../../../store/voice/previewSelectors';
import { selectVoiceField } from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { LiveWaveform } from '../LiveWaveform';
import { useIsShortScreen } from '../useIsShortScreen';

function Hints() {
  const hintCount = useIsNarrowScreen() ? 2 : 3;
  const hints = useAppState(selectHandsFreeHints).slice(0, hintCount);
  return (
    <View style={[styles.message, styles.hints]}>
      {hints.map((hint) => (
        <Chip key={hint} label={`“${hint}”`} />
      ))}
    </View>
  );
}

function Message() {
  const caption = useAppState(selectHandsFreeCaption);
  const preview = useAppState(selectPreviewView);
  const isShortScreen = useIsShortScreen();
  // On a short screen, the Confirm button takes the space of the hints.
  if (!caption) return isShortScreen && preview?.canSave ? null : <Hints />;

  return (
    <View style={styles.message}>
      <Text variant="headline" align="center" numberOfLines={4} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}

function MicrophoneLevel() {
  const isListening = useAppState(selectListeningPhase) === 'listening';
  return <LiveWaveform isActive={isListening} height={36} barCount={23} />;
}

export function HandsFreeFooter() {
  const { stopHandsFree } = useActions();
  const isBlocked = useAppState(selectVoiceField, 'blockReason') !== null;
  const isShortScreen = useIsShortScreen();

  return (
    <>
      {!isBlocked && !isShortScreen && <MicrophoneLevel />}
      {!isBlocked && <Message />}
      <Button
        label={isBlocked ? 'Turn off hands-free' : 'Stop listening'}
        icon="mic-off-outline"
        variant="secondary"
        onPress={() => stopHandsFree()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginBottom: SPACING.xs },
  hints: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/tokens';
import { useActions, useAppState } from '../../../context/StoreContext';
import {
  selectHandsFreeHints,
  selectListeningPhase,
  selectVoiceField,
} from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { LiveWaveform } from '../LiveWaveform';

const MIN_HEIGHT_FOR_WAVEFORM = 640;
const MIN_WIDTH_FOR_THREE_HINTS = 360;

function Hints() {
  const hintCount = useWindowDimensions().width >= MIN_WIDTH_FOR_THREE_HINTS ? 3 : 2;
  const hints = useAppState(selectHandsFreeHints).slice(0, hintCount);
  return (
    <View style={styles.hints}>
      {hints.map((hint) => (
        <Chip key={hint} label={`“${hint}”`} />
      ))}
    </View>
  );
}

function useFooterText() {
  const status = useAppState(selectVoiceField, 'status');
  const caption = useAppState(selectVoiceField, 'caption');
  return status === 'suspended' ? 'Waiting for the microphone' : caption;
}

export function HandsFreeFooter() {
  const { height } = useWindowDimensions();
  const { stopHandsFree } = useActions();
  const phase = useAppState(selectListeningPhase);
  const text = useFooterText();

  return (
    <>
      {phase !== 'blocked' && (
        <>
          {height >= MIN_HEIGHT_FOR_WAVEFORM && (
            <LiveWaveform isActive={phase === 'listening'} height={36} barCount={23} />
          )}
          <View style={styles.message}>
            {text ? (
              <Text variant="headline" align="center" numberOfLines={4} maxFontSizeMultiplier={1.3}>
                {text}
              </Text>
            ) : (
              <Hints />
            )}
          </View>
        </>
      )}
      <Button
        label="Stop listening"
        icon="mic-off-outline"
        variant="secondary"
        onPress={() => stopHandsFree()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginBottom: SPACING.xs },
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});

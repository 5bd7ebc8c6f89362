import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, TONES } from '../../constants/tokens';
import { useActions, useAppState } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { selectListeningPhase } from '../../store/voice/handsFreeSelectors';
import { selectPreviewView } from '../../store/voice/previewSelectors';
import { selectIsHandsFreeOn } from '../../store/voice/voiceSelectors';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LISTENING_PHASES } from './handsFree/listeningPhases';

const TITLES = {
  listening: 'Microphone is on',
  speaking: 'Microphone is on',
  paused: 'Hands-free is paused',
  blocked: 'Hands-free can’t listen',
};

function describePreview(preview) {
  if (!preview) return 'Tap to open hands-free';
  const titles = preview.items.map(({ title }) => title).join(', ');
  return `${preview.isExpired ? 'Not saved' : 'Heard'}: ${titles}`;
}

function ListeningBar() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { stopHandsFree } = useActions();
  const phase = useAppState(selectListeningPhase);
  const preview = useAppState(selectPreviewView);
  // The bar does not change color for each short read-back.
  const { icon, tone } = LISTENING_PHASES[phase === 'speaking' ? 'listening' : phase];

  return (
    <View style={[styles.bar, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Touchable onPress={() => navigation.navigate('HandsFree')} style={styles.status}>
        <Icon name={icon} color={tone} size={22} />
        <View style={styles.texts}>
          <Text variant="label" color={tone}>
            {TITLES[phase]}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {describePreview(preview)}
          </Text>
        </View>
      </Touchable>
      <Button
        label="Stop"
        aria-label="Stop listening"
        variant="secondary"
        isCompact
        onPress={() => stopHandsFree()}
      />
    </View>
  );
}

/** Shows on Today that the microphone is on while the hands-free screen is minimized. */
export function HandsFreeBar() {
  return useAppState(selectIsHandsFreeOn) ? <ListeningBar /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.card,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  texts: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useOverlay } from '../../../context/OverlayContext';
import { useAppState } from '../../../context/StoreContext';
import { selectListeningPhase } from '../../../store/voice/handsFreeSelectors';
import { IconButton } from '../../ui/IconButton';
import { Pill } from '../../ui/Pill';
import { PhraseExamplesSheet } from '../PhraseExamplesSheet';
import { LISTENING_PHASES } from './listeningPhases';

export function HandsFreeHeader({ onMinimize }) {
  const { openSheet } = useOverlay();
  const { label, icon, tone } = LISTENING_PHASES[useAppState(selectListeningPhase)];

  return (
    <View style={styles.header}>
      <View style={styles.status}>
        <Pill icon={icon} tone={tone} label={`Hands-free · ${label}`} style={styles.pill} />
      </View>
      <IconButton
        icon="help"
        label="What can I say?"
        onPress={() => openSheet(PhraseExamplesSheet)}
      />
      <IconButton icon="chevron-down" label="Minimize" onPress={onMinimize} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  status: { flex: 1, alignItems: 'flex-start' },
  pill: { maxWidth: '100%', paddingVertical: SPACING.sm },
});

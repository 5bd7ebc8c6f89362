import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlay } from '../../context/OverlayContext';
import { DockButton } from '../ui/DockButton';
import { HandsFreeButton } from '../voice/HandsFreeButton';
import { MicButton } from '../voice/MicButton';
import { ManualSetSheet } from '../workout/ManualSetSheet';

/** The three ways to log a set, within reach of the thumb. */
export const LoggingDock = memo(function LoggingDock() {
  const { openSheet } = useOverlay();

  return (
    <View style={styles.dock}>
      <DockButton icon="add" label="Add set" onPress={() => openSheet(ManualSetSheet)} />
      <MicButton />
      <HandsFreeButton />
    </View>
  );
});

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 20 },
});

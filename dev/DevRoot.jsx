import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../app/App';
import { THEMES } from '../constants/tokens';
import { createPreview } from './browser/createPreview';
import { DevPanel } from './panel/DevPanel';
import { PhoneFrame } from './panel/PhoneFrame';
import { SpeechControls } from './panel/SpeechControls';

const MIN_PANEL_WINDOW_WIDTH = 900;
const PHONE_SIZE = { width: 390, height: 844 };
const PAGE_MARGIN = 16;

const preview = createPreview();
window.repcallPreview = preview;

export function DevRoot() {
  const { services, launchCount, isRunning } = useStore(preview.store);
  const { width, height } = useWindowDimensions();
  const hasPanel = width >= MIN_PANEL_WINDOW_WIDTH;
  const phoneSize = hasPanel
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height - 2 * PAGE_MARGIN) }
    : { width, height };

  return (
    <View style={styles.page}>
      <PhoneFrame {...phoneSize} isRounded={hasPanel}>
        {isRunning && <App key={launchCount} services={services} />}
      </PhoneFrame>
      {hasPanel ? (
        <DevPanel preview={preview} height={phoneSize.height} />
      ) : (
        <View testID="dev-overlay" style={styles.overlay}>
          <SpeechControls services={services} compact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: THEMES.dark.colors.control,
  },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});

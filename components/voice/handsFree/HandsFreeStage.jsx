import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useAppState } from '../../../context/StoreContext';
import { selectPreviewView } from '../../../store/voice/previewSelectors';
import { selectVoiceField } from '../../../store/voice/voiceSelectors';
import { BlockedCard } from './BlockedCard';
import { FinishQuestion } from './FinishQuestion';
import { LatestSet } from './LatestSet';
import { LatestSetRow } from './LatestSetRow';
import { PendingSet } from './PendingSet';
import { RestRing } from './RestRing';
import { useIsShortScreen } from '../useIsShortScreen';

const RING_SIZE_RANGE = { min: 120, max: 240 };
// What the header, the last set and the footer need beside the ring.
const RESERVED_HEIGHT = 560;

/** The middle of the hands-free screen: whatever needs the lifter, or else the last set. */
export function HandsFreeStage() {
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const preview = useAppState(selectPreviewView);
  const blockReason = useAppState(selectVoiceField, 'blockReason');
  const isFinishPending = useAppState(selectVoiceField, 'isFinishPending');
  const { min, max } = RING_SIZE_RANGE;

  if (!preview && !blockReason && !isFinishPending) {
    return (
      <View style={styles.stage}>
        <LatestSet />
        <RestRing size={Math.min(max, Math.max(min, height - RESERVED_HEIGHT))} />
      </View>
    );
  }
  return (
    <View style={styles.stage}>
      {isFinishPending && <FinishQuestion hasUnsavedSet={preview !== null} />}
      {preview && !isFinishPending && <PendingSet preview={preview} />}
      {blockReason && <BlockedCard blockReason={blockReason} />}
      {!isShortScreen && <LatestSetRow />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.lg },
});

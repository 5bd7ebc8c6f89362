import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useAppState } from '../../../context/StoreContext';
import { describeRecord } from '../../../domain/dialogue/previewText';
import { getDisplayWeight } from '../../../domain/training/weight';
import { selectUnit } from '../../../store/settings/settingsSelectors';
import {
  selectLatestSetView,
  selectNextExerciseText,
} from '../../../store/voice/handsFreeSelectors';
import { selectSpeechPrompt } from '../../../store/voice/voiceSelectors';
import { IconBadge } from '../../ui/IconBadge';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { LargeSet } from './LargeSet';

function FirstSetPrompt({ nextExerciseText }) {
  const prompt = useAppState(selectSpeechPrompt);
  return (
    <View style={styles.block}>
      <IconBadge icon="mic" size={80} />
      <Text variant="overline" style={styles.overline}>
        Ready when you are
      </Text>
      <Text role="heading" variant="largeTitle" align="center">
        Say your first set
      </Text>
      <Text variant="heading" weight="medium" color="muted" align="center" style={styles.prompt}>
        {nextExerciseText ?? prompt}
      </Text>
    </View>
  );
}

export function LatestSet() {
  const unit = useAppState(selectUnit);
  const view = useAppState(selectLatestSetView);
  const nextExerciseText = useAppState(selectNextExerciseText);
  if (!view) return <FirstSetPrompt nextExerciseText={nextExerciseText} />;

  const { set, exerciseName, title, record } = view;
  return (
    <View style={styles.block}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      <LargeSet
        name={exerciseName}
        reps={set.reps}
        weight={getDisplayWeight(set, unit)}
        unit={unit}
      />
      {record && <Pill icon="trophy" label={describeRecord(record, unit)} />}
      {nextExerciseText && (
        <Text variant="headline" color="muted" align="center">
          {nextExerciseText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: SPACING.sm },
  overline: { marginTop: SPACING.md },
  prompt: { maxWidth: 300 },
});

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../context/StoreContext';
import { selectWorkoutPlan } from '../../store/workouts/workoutPlanSelectors';
import { selectLatestSet } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Waveform } from '../ui/Waveform';
import { ExerciseCard } from '../workout/ExerciseCard';
import { TargetCard } from './TargetCard';
import { VoiceHint } from './VoiceHint';

function describePlanItem({ exerciseLog, target, workingSetCount }) {
  if (!target) return { status: formatCount(exerciseLog.sets.length, 'set') };
  return {
    status: `${workingSetCount} of ${formatCount(target.sets, 'set')}`,
    targetText: `Target ${target.sets} × ${target.reps}`,
  };
}

/** The cards of the active workout. Calls `onSetAdded(layout)` with the card that has grown. */
export function ActiveContent({ onSetAdded }) {
  const plan = useAppState(selectWorkoutPlan);
  const latestSet = useAppState(selectLatestSet);
  const reportedSetTimeRef = useRef(0);

  function reportNewSet({ nativeEvent }) {
    // After a deletion the latest set is an older one, and the list should stay where it is.
    if (latestSet.createdAt <= reportedSetTimeRef.current) return;
    reportedSetTimeRef.current = latestSet.createdAt;
    onSetAdded(nativeEvent.layout);
  }

  if (plan.length === 0) {
    return (
      <View style={styles.empty}>
        <Waveform height={48} barCount={23} />
        <VoiceHint label="Tap the mic and say your set" />
      </View>
    );
  }

  return plan.map((item) => {
    const { exerciseId, exerciseLog } = item;
    if (!exerciseLog) {
      return <TargetCard key={exerciseId} exerciseId={exerciseId} {...describePlanItem(item)} />;
    }
    const hasLatestSet = exerciseId === latestSet.exerciseId;
    return (
      <View key={exerciseId} onLayout={(event) => hasLatestSet && reportNewSet(event)}>
        <ExerciseCard
          sets={exerciseLog.sets}
          previousSets={exerciseLog.previous?.sets}
          recordSet={exerciseLog.record?.set}
          latestSet={hasLatestSet ? latestSet : null}
          {...describePlanItem(item)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, justifyContent: 'center' } });

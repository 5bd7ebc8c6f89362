import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { SIZES, SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useAppState } from '../../context/StoreContext';
import { listSetRows } from '../../domain/training/setRows';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ManualSetSheet } from './ManualSetSheet';
import { PlateHint } from './PlateHint';
import { SameAgainButton } from './SameAgainButton';
import { SetRow } from './SetRow';

// The timeline rebuilds every `sets` array of a workout that changes, but keeps the sets in it.
function arePropsEqual({ sets, ...props }, { sets: nextSets, ...nextProps }) {
  return shallow(sets, nextSets) && shallow(props, nextProps);
}

/**
 * One exercise's `sets` in a workout. `latestSet` is given only to the card that holds the active
 * workout's newest set. New sets join `workoutId`, or else the active workout.
 */
export const ExerciseCard = memo(function ExerciseCard({
  sets,
  previousSets,
  recordSet,
  latestSet,
  status,
  targetText,
  workoutId,
}) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { exerciseId } = sets[0];
  const exercise = useAppState(selectExercise, exerciseId);
  const unit = useAppState(selectUnit);

  return (
    <Card isPadded={false} style={!latestSet && styles.withoutFooter}>
      <View style={styles.header}>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
          style={styles.name}
        >
          <Text variant="headline" color="accent">
            {exercise.name}
          </Text>
          {targetText && (
            <Text variant="caption" color="muted">
              {targetText}
            </Text>
          )}
        </Touchable>
        <Text variant="caption" color="muted">
          {status}
        </Text>
        {!latestSet && (
          <IconButton
            icon="add-circle-outline"
            label={`Add a set of ${exercise.name}`}
            variant="plain"
            onPress={() => openSheet(ManualSetSheet, { workoutId, exerciseId })}
            style={styles.addButton}
          />
        )}
      </View>
      {listSetRows(sets, previousSets).map((row) => (
        <SetRow
          key={row.set.id}
          {...row}
          unit={unit}
          isRecord={row.set === recordSet}
          isLatest={row.set === latestSet}
        />
      ))}
      {latestSet && (
        <View style={styles.footer}>
          <View style={styles.plates}>
            {exercise.equipment === 'barbell' && <PlateHint set={latestSet} displayUnit={unit} />}
          </View>
          <SameAgainButton set={latestSet} unit={unit} />
        </View>
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  withoutFooter: { paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  name: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
  },
  addButton: { marginHorizontal: -14 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  plates: { flex: 1, paddingVertical: SPACING.xs },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { selectExerciseRows } from '../../store/exercises/exerciseListSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { selectLastSet } from '../../store/workouts/exerciseLogSelectors';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { describeExercise } from './describeExercise';
import { MuscleGroupFilter } from './MuscleGroupFilter';
import { NewExerciseSheet } from './NewExerciseSheet';
import { NoExerciseMatch } from './NoExerciseMatch';

function ExerciseOption({ exercise, onSelect }) {
  const lastSet = useAppState(selectLastSet, exercise.id);
  const unit = useAppState(selectUnit);

  return (
    <ListRow
      aria-label={exercise.name}
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      value={lastSet && formatSet(lastSet, unit)}
      hasChevron={false}
      onPress={() => onSelect(exercise)}
      style={styles.option}
    />
  );
}

/** Closes, then calls `onSelect(exercise)`. */
export function ExercisePickerSheet({
  title = 'Pick exercise',
  initialQuery = '',
  onSelect,
  onClose,
}) {
  const { haptics } = useServices();
  const { openSheet } = useOverlay();
  const [query, setQuery] = useState(initialQuery);
  const [muscleGroup, setMuscleGroup] = useState(null);
  const rows = useAppState(selectExerciseRows, query, muscleGroup);

  function selectExercise(exercise) {
    haptics.playSelection();
    onClose();
    onSelect(exercise);
  }

  function createExercise() {
    openSheet(NewExerciseSheet, { name: query.trim(), onCreate: selectExercise });
  }

  function renderRow({ item }) {
    if (!item.exercise) return <SectionLabel label={item.label} style={styles.label} />;
    return <ExerciseOption exercise={item.exercise} onSelect={selectExercise} />;
  }

  return (
    <Sheet
      title={title}
      action={
        <>
          <IconButton icon="add" label="New exercise" onPress={createExercise} />
          <IconButton icon="close" label="Close" onPress={onClose} />
        </>
      }
      isFullHeight
    >
      <SearchField
        label="Search exercises"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_NAME_LENGTH}
      />
      <MuscleGroupFilter
        value={muscleGroup}
        onChange={setMuscleGroup}
        parentPadding={SPACING.gutter}
      />
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={<NoExerciseMatch onCreate={createExercise} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: SPACING.xs },
  option: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});

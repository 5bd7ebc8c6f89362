import { MAX_ROUTINE_ITEM_COUNT } from '../../constants/limits';
import { useOverlay } from '../../context/OverlayContext';
import { useAppState } from '../../context/StoreContext';
import { createRoutineItem } from '../../domain/routines/routineDraft';
import { selectLatestExerciseLogs } from '../../store/workouts/exerciseLogSelectors';
import { ExercisePickerSheet } from '../exercise/ExercisePickerSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/toast';

/** Passes `onAdd` an item for the picked exercise, with targets from its latest workout. */
export function AddExerciseButton({ items, onAdd }) {
  const { openSheet } = useOverlay();
  const latestExerciseLogs = useAppState(selectLatestExerciseLogs);

  function addExercise({ id, name }) {
    if (items.some((item) => item.exerciseId === id)) {
      showToast(`${name} is already in this routine`);
      return;
    }
    onAdd(createRoutineItem(id, latestExerciseLogs[id]));
  }

  function openPicker() {
    openSheet(ExercisePickerSheet, { title: 'Add exercise', onSelect: addExercise });
  }

  if (items.length >= MAX_ROUTINE_ITEM_COUNT) {
    return <Notice message={`A routine holds up to ${MAX_ROUTINE_ITEM_COUNT} exercises.`} />;
  }
  return <Button label="Add exercise" icon="add" variant="secondary" onPress={openPicker} />;
}

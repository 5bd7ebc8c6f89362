import { useOverlay } from '../../../context/OverlayContext';
import { useActions } from '../../../context/StoreContext';
import { ExercisePickerSheet } from '../../exercise/ExercisePickerSheet';

/** Returns a function that opens the picker for one entry of the preview. */
export function usePickExercise() {
  const { openSheet } = useOverlay();
  const { cancelAutoConfirm, pickPreviewExercise } = useActions();

  return (entryIndex) => {
    cancelAutoConfirm();
    openSheet(ExercisePickerSheet, { onSelect: ({ id }) => pickPreviewExercise(entryIndex, id) });
  };
}

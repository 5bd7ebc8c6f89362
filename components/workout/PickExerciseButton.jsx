import { useOverlay } from '../../context/OverlayContext';
import { ExercisePickerSheet } from '../exercise/ExercisePickerSheet';
import { IconButton } from '../ui/IconButton';

export function PickExerciseButton({ onSelect }) {
  const { openSheet } = useOverlay();
  return (
    <IconButton
      icon="search"
      label="Change exercise"
      onPress={() => openSheet(ExercisePickerSheet, { onSelect })}
    />
  );
}

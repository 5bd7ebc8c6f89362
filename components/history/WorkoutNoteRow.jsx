import { useOverlay } from '../../context/OverlayContext';
import { ListRow } from '../ui/ListRow';
import { NoteSheet } from './NoteSheet';

export function WorkoutNoteRow({ workout }) {
  const { openSheet } = useOverlay();

  return (
    <ListRow
      icon="create-outline"
      title={workout.note ? 'Note' : 'Add a note'}
      subtitle={workout.note}
      onPress={() => openSheet(NoteSheet, { workoutId: workout.id })}
    />
  );
}

import { useState } from 'react';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectWorkoutLog } from '../../store/workouts/workoutSelectors';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Edits a workout's note. Only Cancel discards typed text: dismissing the sheet saves it. */
export function NoteSheet({ workoutId, unsavedNote, onClose }) {
  const { openSheet } = useOverlay();
  const { updateWorkoutNote } = useActions();
  const storedNote = useAppState(selectWorkoutLog, workoutId)?.workout.note ?? '';
  // Null until the lifter types, so that a note which syncs in meanwhile is not overwritten.
  const [typedNote, setTypedNote] = useState(unsavedNote ?? null);
  const note = typedNote ?? storedNote;
  const [saveNote, isSaving] = useAsyncAction(() => updateWorkoutNote(workoutId, note));

  async function saveAndClose() {
    if (await saveNote()) onClose();
  }

  async function saveOrReopen() {
    if (note === storedNote || isSaving) return;
    if (!(await saveNote())) openSheet(NoteSheet, { workoutId, unsavedNote: note });
  }

  return (
    <Sheet
      title="Workout note"
      onDismiss={saveOrReopen}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button label="Save note" onPress={saveAndClose} isLoading={isSaving} />
        </ButtonRow>
      }
    >
      <TextField
        label="Note"
        isLabelHidden
        multiline
        maxLength={MAX_NOTE_LENGTH}
        placeholder="How did it go?"
        value={note}
        onChangeText={setTypedNote}
      />
    </Sheet>
  );
}

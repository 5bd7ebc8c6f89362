import { useOverlay } from '../../context/OverlayContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { ExerciseFields } from './ExerciseFields';
import { useExerciseForm } from './useExerciseForm';

/** Creates an exercise from inside another sheet. Closes, then calls `onCreate(exercise)`. */
export function NewExerciseSheet({ name, unsavedDraft, onCreate, onClose }) {
  const { openSheet, showDialog } = useOverlay();
  const form = useExerciseForm({
    exercise: unsavedDraft,
    name,
    onSave(exercise) {
      onClose();
      onCreate(exercise);
    },
  });

  function confirmDiscard() {
    if (!form.hasChanges && !unsavedDraft) return;
    showDialog({
      title: 'Discard this exercise?',
      message: 'It isn’t saved yet.',
      actions: [{ label: 'Discard', variant: 'danger' }],
      cancelLabel: 'Keep editing',
      onCancel: () => openSheet(NewExerciseSheet, { unsavedDraft: form.completeDraft, onCreate }),
    });
  }

  function closeAndConfirmDiscard() {
    onClose();
    confirmDiscard();
  }

  return (
    <Sheet
      title="New exercise"
      action={<IconButton icon="close" label="Close" onPress={closeAndConfirmDiscard} />}
      onDismiss={confirmDiscard}
      footer={<Button label="Save exercise" isLoading={form.isSaving} onPress={form.submitDraft} />}
    >
      <ExerciseFields form={form} />
    </Sheet>
  );
}

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { ExerciseFields } from './ExerciseFields';
import { useExerciseForm } from './useExerciseForm';

/** Creates an exercise from inside another sheet. Closes, then calls `onCreate(exercise)`. */
export function NewExerciseSheet({ name, onCreate, onClose }) {
  const form = useExerciseForm({
    name,
    onSave(exercise) {
      onClose();
      onCreate(exercise);
    },
  });

  return (
    <Sheet
      title="New exercise"
      action={<IconButton icon="close" label="Close" onPress={onClose} />}
      footer={<Button label="Save exercise" isLoading={form.isSaving} onPress={form.submit} />}
    >
      <ExerciseFields form={form} />
    </Sheet>
  );
}

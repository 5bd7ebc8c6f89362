import { ExerciseFields } from '../../components/exercise/ExerciseFields';
import { useExerciseForm } from '../../components/exercise/useExerciseForm';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { showToast, showUndoToast } from '../../components/ui/toast';
import { useAsyncAction } from '../../components/ui/useAsyncAction';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectExercisesById } from '../../store/exercises/exerciseSelectors';

// The form and the exercise's page beneath it.
const EXERCISE_SCREEN_COUNT = 2;

export function ExerciseFormScreen({ navigation, route }) {
  const { exerciseId, name } = route.params ?? {};
  const actions = useActions();
  const exercise = useAppState(selectExercisesById).get(exerciseId);

  const form = useExerciseForm({
    exercise,
    name,
    onSave() {
      showToast('Exercise saved');
      closeScreen();
    },
  });
  const closeScreen = useDiscardGuard(form.hasChanges, 'This exercise isn’t saved yet.');

  const [deleteExercise] = useAsyncAction(async () => {
    await actions.deleteExercise(exerciseId);
    showUndoToast('Exercise deleted. Its sets are kept.', () =>
      actions.restoreExercise(exerciseId),
    );
    closeScreen(EXERCISE_SCREEN_COUNT);
  });

  const title = exercise ? 'Edit exercise' : 'New exercise';
  const saveLabel = exercise?.deleted ? 'Restore exercise' : 'Save exercise';
  return (
    <Screen
      header={<ScreenHeader compactTitle={title} onBack={navigation.goBack} />}
      footer={<Button label={saveLabel} isLoading={form.isSaving} onPress={form.submitDraft} />}
    >
      <ScreenHeader
        overline={exercise?.isCustom === false ? 'Built-in exercise' : 'Your own exercise'}
        title={title}
      />
      <ExerciseFields form={form} />
      {exercise && !exercise.deleted && (
        <Button label="Delete exercise" variant="dangerText" onPress={() => deleteExercise()} />
      )}
    </Screen>
  );
}

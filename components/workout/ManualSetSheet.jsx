import { useState } from 'react';

import { SPACING } from '../../constants/tokens';
import { useActions, useAppState } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import {
  selectDefaultExerciseId,
  selectNewSetDraft,
  selectPrefillSet,
  selectSuggestedExerciseIds,
} from '../../store/workouts/setDraftSelectors';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { PickExerciseButton } from './PickExerciseButton';
import { SetForm } from './SetForm';
import { useSaveDraft } from './useSaveDraft';

function ExerciseChip({ exerciseId, ...props }) {
  return <Chip label={useAppState(selectExercise, exerciseId).name} {...props} />;
}

/** Adds sets to `workoutId`, or else to the active workout, which it starts if there is none. */
export function ManualSetSheet({ workoutId, exerciseId: initialExerciseId, onClose }) {
  const { addSets } = useActions();
  const defaultExerciseId = useAppState(selectDefaultExerciseId, workoutId);
  const suggestedIds = useAppState(selectSuggestedExerciseIds);
  const [exerciseId, setExerciseId] = useState(initialExerciseId ?? defaultExerciseId);
  // Chips keep their order while the sheet is open, so that none moves under the finger.
  const [chipIds, setChipIds] = useState([exerciseId, ...suggestedIds]);
  // Changing the exercise prefills again, but only the fields that the lifter has not edited.
  const [edits, setEdits] = useState({});

  const exercise = useAppState(selectExercise, exerciseId);
  const lastSet = useAppState(selectPrefillSet, exerciseId, workoutId);
  const draft = { ...useAppState(selectNewSetDraft, exerciseId, workoutId), ...edits };
  const saveDraft = () => addSets({ entries: [draft], source: 'manual', workoutId });
  const saveButtonProps = useSaveDraft(draft, saveDraft, onClose);

  function selectPickedExercise({ id }) {
    setExerciseId(id);
    setChipIds([id, ...chipIds]);
  }

  return (
    <Sheet
      title={exercise.name}
      subtitle={lastSet ? `Last set ${formatSet(lastSet, draft.unit)}` : 'No sets logged yet'}
      action={<PickExerciseButton onSelect={selectPickedExercise} />}
      footer={
        <Button
          label={draft.setCount > 1 ? `Save ${draft.setCount} sets` : 'Save set'}
          {...saveButtonProps}
        />
      }
    >
      <ChipRow key={chipIds[0]} parentPadding={SPACING.gutter}>
        {[...new Set(chipIds)].map((id) => (
          <ExerciseChip
            key={id}
            exerciseId={id}
            isSelected={id === exerciseId}
            onPress={() => setExerciseId(id)}
          />
        ))}
      </ChipRow>
      <SetForm draft={draft} onChange={(changes) => setEdits({ ...edits, ...changes })} />
    </Sheet>
  );
}

import { useState } from 'react';

import { useActions, useAppState } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { createEditDraft, getSetChanges } from '../../domain/training/setDraft';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectUnit } from '../../store/settings/settingsSelectors';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { PickExerciseButton } from './PickExerciseButton';
import { SetForm } from './SetForm';
import { useDeleteSet } from './useDeleteSet';
import { useSaveDraft } from './useSaveDraft';

export function EditSetSheet({ set, onClose }) {
  const { updateSet } = useActions();
  const unit = useAppState(selectUnit);
  const [draft, setDraft] = useState(() => createEditDraft(set, unit));
  const exercise = useAppState(selectExercise, draft.exerciseId);
  const deleteSet = useDeleteSet(set, unit);
  const saveDraft = () => updateSet(set, getSetChanges(set, draft));
  const saveButtonProps = useSaveDraft(draft, saveDraft, onClose);

  function changeDraft(changes) {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  async function deleteAndClose() {
    if (await deleteSet()) onClose();
  }

  return (
    <Sheet
      title={exercise.name}
      subtitle={`Logged as ${formatSet(set, set.unit)}`}
      action={<PickExerciseButton onSelect={({ id }) => changeDraft({ exerciseId: id })} />}
      footer={
        <ButtonRow>
          <Button label="Delete set" variant="danger" onPress={deleteAndClose} />
          <Button label="Save" {...saveButtonProps} />
        </ButtonRow>
      }
    >
      <SetForm draft={draft} onChange={changeDraft} />
    </Sheet>
  );
}

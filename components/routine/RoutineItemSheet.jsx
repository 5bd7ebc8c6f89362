import { useState } from 'react';

import { REPS_RANGE, SET_COUNT_RANGE } from '../../constants/limits';
import { useAppState } from '../../context/StoreContext';
import { findInvalidTargets, hasValidTargets } from '../../domain/routines/routineDraft';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';

const TARGET_FIELDS = [
  { field: 'targetSets', label: 'Sets', range: SET_COUNT_RANGE },
  { field: 'targetReps', label: 'Reps', range: REPS_RANGE },
];

/** Reports each valid change at once, so that swiping the sheet away loses nothing. */
export function RoutineItemSheet({ item, moves, onChange, onRemove, onClose }) {
  const exercise = useAppState(selectExercise, item.exerciseId);
  const [editedItem, setEditedItem] = useState(item);
  const invalidTargets = findInvalidTargets(editedItem);

  function changeTarget(field, value) {
    const nextItem = { ...editedItem, [field]: value };
    setEditedItem(nextItem);
    if (hasValidTargets(nextItem)) onChange(nextItem);
  }

  function closeAndCall(callback) {
    onClose();
    callback();
  }

  return (
    <Sheet
      title={exercise.name}
      subtitle="Your target. Warm-ups don’t count."
      action={
        <IconButton
          icon="trash-outline"
          label="Remove exercise"
          onPress={() => closeAndCall(onRemove)}
        />
      }
      footer={<Button label="Done" disabled={!hasValidTargets(editedItem)} onPress={onClose} />}
    >
      {TARGET_FIELDS.map(({ field, label, range }) => (
        <Stepper
          key={field}
          label={label}
          value={editedItem[field]}
          range={range}
          error={
            invalidTargets[field] ? `Enter a whole number from ${range.min} to ${range.max}.` : null
          }
          onChange={(value) => changeTarget(field, value)}
        />
      ))}
      {moves.length > 0 && (
        <ButtonRow>
          {moves.map(({ label, onPress }) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              isCompact
              onPress={() => closeAndCall(onPress)}
            />
          ))}
        </ButtonRow>
      )}
    </Sheet>
  );
}

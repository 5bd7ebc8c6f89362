import { useState } from 'react';

import { EQUIPMENT_TYPES } from '../../constants/training';
import { useOverlay } from '../../context/OverlayContext';
import { useActions } from '../../context/StoreContext';
import { ExercisePickerSheet } from '../exercise/ExercisePickerSheet';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import { EquipmentPicker } from '../exercise/EquipmentPicker';
import { MuscleGroupPicker } from '../exercise/MuscleGroupPicker';

/** Decides what one exercise name of the file becomes. `source` is from `resolveExercises`. */
export function ExerciseChoiceSheet({ source, onClose }) {
  const { chooseImportExercise } = useActions();
  const { openSheet } = useOverlay();
  const [equipment, setEquipment] = useState(source.exercise?.equipment ?? EQUIPMENT_TYPES[0]);
  const [muscleGroup, setMuscleGroup] = useState(
    source.needsReview ? null : (source.exercise?.muscleGroup ?? null),
  );
  const isExisting = source.status === 'matched' || source.status === 'mapped';
  // The exercise that an earlier import created for this name is edited on its own page.
  const canCreate = !isExisting || source.exercise.id !== source.derivedId;

  function applyChoice(choice) {
    chooseImportExercise(source.key, choice);
    onClose();
  }

  function pickExercise() {
    openSheet(ExercisePickerSheet, {
      title: 'Count as',
      onSelect: (exercise) => applyChoice({ exerciseId: exercise.id }),
    });
  }

  return (
    <Sheet
      title={source.name}
      footer={
        canCreate && (
          <Button
            label="Add as a new exercise"
            disabled={muscleGroup === null}
            onPress={() => applyChoice({ equipment, muscleGroup })}
          />
        )
      }
    >
      <ListGroup variant="inset">
        <ListRow
          icon="git-merge-outline"
          title="Count as an existing exercise"
          subtitle={isExisting ? source.exercise.name : null}
          onPress={pickExercise}
        />
        {source.status !== 'skipped' && (
          <ListRow
            icon="remove-circle-outline"
            tone="neutral"
            title="Leave it out"
            hasChevron={false}
            onPress={() => applyChoice({ isExcluded: true })}
          />
        )}
      </ListGroup>
      {canCreate && (
        <>
          <SectionLabel label="Or add it, with its muscle group" />
          <MuscleGroupPicker value={muscleGroup} onChange={setMuscleGroup} />
          <EquipmentPicker value={equipment} onChange={setEquipment} />
        </>
      )}
    </Sheet>
  );
}

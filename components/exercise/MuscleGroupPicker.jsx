import { MUSCLE_GROUPS } from '../../constants/training';
import { capitalize } from '../../utils/formatText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** `value` is a muscle group, or null while none is picked. */
export function MuscleGroupPicker({ value, onChange }) {
  return (
    <ChipRow isWrapping>
      {MUSCLE_GROUPS.map((muscleGroup) => (
        <Chip
          key={muscleGroup}
          label={capitalize(muscleGroup)}
          isSelected={muscleGroup === value}
          onPress={() => onChange(muscleGroup)}
        />
      ))}
    </ChipRow>
  );
}

import { MUSCLE_GROUPS } from '../../constants/training';
import { capitalize } from '../../utils/formatText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** `value` is a muscle group, or null for all. */
export function MuscleGroupFilter({ value, onChange, parentPadding }) {
  return (
    <ChipRow parentPadding={parentPadding}>
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {MUSCLE_GROUPS.map((muscleGroup) => (
        <Chip
          key={muscleGroup}
          label={capitalize(muscleGroup)}
          isSelected={value === muscleGroup}
          onPress={() => onChange(value === muscleGroup ? null : muscleGroup)}
        />
      ))}
    </ChipRow>
  );
}

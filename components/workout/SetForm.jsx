import { StyleSheet, View } from 'react-native';

import { REPS_RANGE, SET_COUNT_RANGE, WEIGHT_RANGES } from '../../constants/limits';
import { SIZES, SPACING } from '../../constants/tokens';
import { DEFAULT_INCREMENTS } from '../../constants/training';
import { useAppState } from '../../context/StoreContext';
import { getDraftErrors } from '../../domain/training/setDraft';
import { selectExercise } from '../../store/exercises/exerciseSelectors';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';

/**
 * Edits `draft` (see domain/training/setDraft.js) and calls `onChange` with the changed field
 * only. The set count shows if `draft` has a `setCount`.
 */
export function SetForm({ draft, onChange }) {
  const settings = useAppState(selectSettings);
  const { equipment } = useAppState(selectExercise, draft.exerciseId);
  const { unit } = draft;
  const increment = unit === settings.unit ? settings.increment : DEFAULT_INCREMENTS[unit];
  const errors = getDraftErrors(draft);

  return (
    <View style={styles.form}>
      <Stepper
        label="Weight"
        caption={`± ${increment} ${unit}`}
        unit={equipment === 'dumbbell' ? `${unit} each` : unit}
        value={draft.weight}
        onChange={(weight) => onChange({ weight })}
        range={WEIGHT_RANGES[unit]}
        step={increment}
        isDecimal
        error={errors.weight}
      />
      <Stepper
        label="Reps"
        value={draft.reps}
        onChange={(reps) => onChange({ reps })}
        range={REPS_RANGE}
        error={errors.reps}
      />
      {draft.setCount !== undefined && (
        <Stepper
          label="Sets"
          value={draft.setCount}
          onChange={(setCount) => onChange({ setCount })}
          range={SET_COUNT_RANGE}
          error={errors.setCount}
        />
      )}
      <SwitchRow
        title="Warm-up"
        value={draft.isWarmup}
        onChange={(isWarmup) => onChange({ isWarmup })}
        style={styles.warmup}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  warmup: { minHeight: SIZES.touchTarget, paddingVertical: 0, paddingRight: SPACING.sm },
});

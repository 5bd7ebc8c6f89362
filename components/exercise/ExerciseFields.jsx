import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { EquipmentPicker } from './EquipmentPicker';
import { MuscleGroupPicker } from './MuscleGroupPicker';

function Field({ label, children }) {
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="muted" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

function AliasField({ form }) {
  const { aliases } = form.draft;
  const removeAlias = (alias) =>
    form.updateDraft({ aliases: aliases.filter((other) => other !== alias) });

  return (
    <View style={styles.field}>
      <TextField
        label="Other names you say"
        hint="Optional. The exercise’s own name always works."
        placeholder="Add a spoken name"
        value={form.aliasText}
        error={form.errors.aliases}
        onChangeText={form.setAliasText}
        onSubmitEditing={form.addAlias}
        submitBehavior="submit"
        returnKeyType="done"
        autoCapitalize="none"
        maxLength={MAX_NAME_LENGTH}
        trailing={
          form.aliasText !== '' && (
            <IconButton
              icon="add"
              label="Add spoken name"
              variant="plain"
              onPress={form.addAlias}
            />
          )
        }
      />
      <ChipRow isWrapping>
        {aliases.map((alias) => (
          <Chip
            key={alias}
            label={alias}
            aria-label={`Remove ${alias}`}
            trailingIcon="close"
            onPress={() => removeAlias(alias)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** `form` is the result of `useExerciseForm`. */
export function ExerciseFields({ form }) {
  const { draft, errors, updateDraft, nameInputRef } = form;

  return (
    <View style={styles.fields}>
      <TextField
        ref={nameInputRef}
        label="Name"
        placeholder="For example, Landmine Twist"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => updateDraft({ name })}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
      />
      <Field label="Muscle group">
        <FieldError message={errors.muscleGroup} />
        <MuscleGroupPicker
          value={draft.muscleGroup}
          onChange={(muscleGroup) => updateDraft({ muscleGroup })}
        />
      </Field>
      <Field label="Equipment">
        <EquipmentPicker
          value={draft.equipment}
          onChange={(equipment) => updateDraft({ equipment })}
        />
      </Field>
      <AliasField form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  field: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
});

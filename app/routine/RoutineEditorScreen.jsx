import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { usePremiumGate } from '../../components/premium/usePremiumGate';
import { AddExerciseButton } from '../../components/routine/AddExerciseButton';
import { RoutineItemList } from '../../components/routine/RoutineItemList';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { showToast } from '../../components/ui/toast';
import { useAsyncAction } from '../../components/ui/useAsyncAction';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { useActions } from '../../context/StoreContext';
import { areDraftsEqual, findInvalidDraftFields } from '../../domain/routines/routineDraft';
import { formatRoutineSize } from '../../domain/routines/routineSummary';
import { Card } from '../../components/ui/Card';
import { IconBadge } from '../../components/ui/IconBadge';

export function RoutineEditorScreen({ navigation, route }) {
  const { routineId, workoutId } = route.params ?? {};
  const actions = useActions();
  const requirePremium = usePremiumGate();
  const [initialDraft] = useState(() => actions.createRoutineDraft({ routineId, workoutId }));
  const [name, setName] = useState(initialDraft.name);
  const [items, setItems] = useState(initialDraft.items);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const listRef = useRef(null);

  const draft = { name, items };
  const invalidFields = findInvalidDraftFields(draft);
  const hasError = (field) => hasSubmitted && invalidFields.includes(field);
  const hasChanges = !areDraftsEqual(draft, initialDraft);
  const closeScreen = useDiscardGuard(hasChanges, 'This routine isn’t saved yet.');

  const [saveRoutine, isSaving] = useAsyncAction(async () => {
    await actions.saveRoutine({ id: routineId, ...draft });
    showToast('Routine saved');
    closeScreen();
  });

  function submitDraft() {
    setHasSubmitted(true);
    if (invalidFields.length === 0) requirePremium('routines', saveRoutine);
    else listRef.current.scrollToOffset({ offset: 0 });
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <ScreenHeader
        overline={items.length > 0 ? formatRoutineSize(items) : 'No exercises yet'}
        title={routineId ? 'Edit routine' : 'New routine'}
      />
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        placeholder="For example, Push A"
        autoFocus={initialDraft.name === ''}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        error={hasError('name') ? 'Give your routine a name.' : null}
      />
      <SectionLabel label="Exercises" detail={items.length > 1 ? 'Drag to reorder' : null} />
      {items.length === 0 && (
        <Card style={styles.hint}>
          <IconBadge icon="barbell-outline" />
          <Text color="muted" style={styles.hintText}>
            Add your exercises in the order you train them.
          </Text>
        </Card>
      )}
    </View>
  );

  const listFooter = (
    <View style={styles.listFooter}>
      <FieldError message={hasError('items') ? 'Add at least one exercise.' : null} />
      <AddExerciseButton
        items={items}
        onAdd={(item) => setItems((current) => [...current, item])}
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={<Button label="Save routine" isLoading={isSaving} onPress={submitDraft} />}
    >
      <RoutineItemList
        ref={listRef}
        items={items}
        onUpdate={setItems}
        header={listHeader}
        footer={listFooter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  listFooter: { gap: SPACING.sm },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hintText: { flex: 1 },
});

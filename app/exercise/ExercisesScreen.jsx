import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseLibraryRow } from '../../components/exercise/ExerciseLibraryRow';
import { MuscleGroupFilter } from '../../components/exercise/MuscleGroupFilter';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, useListContentStyle } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useIsKeyboardVisible } from '../../components/ui/useIsKeyboardVisible';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectExerciseRows } from '../../store/exercises/exerciseListSelectors';
import { selectExercises } from '../../store/exercises/exerciseSelectors';
import { NoExerciseMatch } from '../../components/exercise/NoExerciseMatch';

function renderRow({ item }) {
  if (!item.exercise) return <SectionLabel label={item.label} />;
  return <ExerciseLibraryRow exercise={item.exercise} />;
}

export function ExercisesScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);
  const exerciseCount = useAppState(selectExercises).length;
  const rows = useAppState(selectExerciseRows, query, muscleGroup);
  // On a small phone, the title would leave no room for results above the keyboard.
  const isTitleHidden = useIsKeyboardVisible();
  const openForm = () => navigation.navigate('ExerciseForm', { name: query.trim() });

  const header = (
    <View style={styles.header}>
      <ScreenHeader
        overline={`${exerciseCount} in your library`}
        title={isTitleHidden ? null : 'Exercises'}
        onBack={navigation.goBack}
        actions={<IconButton icon="add" label="New exercise" onPress={openForm} />}
      />
      <SearchField
        label="Search exercises"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_NAME_LENGTH}
      />
      <MuscleGroupFilter value={muscleGroup} onChange={setMuscleGroup} />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        // A new filter starts at the top of its results.
        key={`${query}/${muscleGroup}`}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.exercise ? 'exercise' : 'label')}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={useListContentStyle()}
        ListEmptyComponent={<NoExerciseMatch onCreate={openForm} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useStartWorkout } from './useStartWorkout';

export function EmptyHistory({ onAddPastWorkout }) {
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();

  return (
    <EmptyState
      icon="calendar-outline"
      title="No workouts yet"
      message="Say your first set and it will show&nbsp;up&nbsp;here."
      actionLabel="Start workout"
      onAction={startWorkout}
    >
      <View style={styles.otherActions}>
        <Button variant="text" label="Add a past workout" onPress={onAddPastWorkout} />
        <Button
          variant="text"
          label="Import from another app"
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  otherActions: { marginTop: -SPACING.md },
});

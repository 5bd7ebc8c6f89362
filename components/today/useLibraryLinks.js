import { useNavigation } from '@react-navigation/native';

import { useAppState } from '../../context/StoreContext';
import { selectExercises } from '../../store/exercises/exerciseSelectors';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { selectRoutines } from '../../store/routines/routineSelectors';
import { usePremiumGate } from '../premium/usePremiumGate';

/** Returns Routines and Exercises as menu items: `{ icon, label, subtitle, onPress }`. */
export function useLibraryLinks() {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const isPremium = useAppState(selectIsPremium);
  const routineCount = useAppState(selectRoutines).length;
  const exerciseCount = useAppState(selectExercises).length;
  const routineStatus = routineCount > 0 ? `${routineCount} saved` : 'Plan a workout';

  return [
    {
      icon: 'list',
      label: 'Routines',
      subtitle: isPremium ? routineStatus : 'Premium',
      onPress: () => requirePremium('routines', () => navigation.navigate('Routines')),
    },
    {
      icon: 'barbell-outline',
      label: 'Exercises',
      subtitle: `${exerciseCount} in your library`,
      onPress: () => navigation.navigate('Exercises'),
    },
  ];
}

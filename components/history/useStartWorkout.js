import { useNavigation } from '@react-navigation/native';

import { useActions } from '../../context/StoreContext';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns a function that starts a workout and switches to the Today tab. */
export function useStartWorkout() {
  const navigation = useNavigation();
  const { startWorkout } = useActions();
  const [startAndOpenToday] = useAsyncAction(async () => {
    await startWorkout();
    navigation.navigate('Today');
  });
  return startAndOpenToday;
}

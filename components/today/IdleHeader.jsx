import { useNavigation } from '@react-navigation/native';

import { useAppState } from '../../context/StoreContext';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatLongDay } from '../../utils/formatDate';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function IdleHeader() {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      overline={formatLongDay(useAppState(selectToday))}
      title="Today"
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}

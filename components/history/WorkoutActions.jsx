import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { usePremiumGate } from '../premium/usePremiumGate';
import { useExport } from '../transfer/useExport';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { showUndoToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

/** The header buttons of Workout Detail. A workout without sets can only be deleted. */
export function WorkoutActions({ workoutId, title, hasSets }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { haptics } = useServices();
  const { deleteWorkout, restoreWorkout } = useActions();
  const requirePremium = usePremiumGate();
  const openExport = useExport();

  const [leaveAndDelete] = useAsyncAction(async () => {
    // Leaving first keeps the screen from showing the workout as missing while it slides out.
    navigation.goBack();
    await deleteWorkout(workoutId);
    haptics.playImpact();
    showUndoToast('Workout deleted', () => restoreWorkout(workoutId));
  }, 'Couldn’t delete the workout. Try again.');

  function saveAsRoutine() {
    requirePremium('routines', () => navigation.navigate('RoutineEditor', { workoutId }));
  }

  function openMenu() {
    const items = [
      hasSets && { icon: 'list-outline', label: 'Save as routine', onPress: saveAsRoutine },
      { icon: 'trash-outline', label: 'Delete workout', tone: 'danger', onPress: leaveAndDelete },
    ];
    openSheet(MenuSheet, { title, items: items.filter(Boolean) });
  }

  return (
    <>
      {hasSets && (
        <IconButton icon="share-outline" label="Export" onPress={() => openExport({ workoutId })} />
      )}
      <IconButton icon="ellipsis-horizontal" label="Workout options" onPress={openMenu} />
    </>
  );
}

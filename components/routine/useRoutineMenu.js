import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useActions } from '../../context/StoreContext';
import { formatRoutineSize } from '../../domain/routines/routineSummary';
import { MenuSheet } from '../ui/MenuSheet';
import { showToast, showUndoToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns `openRoutineMenu(routine)`, which offers Edit, Duplicate and Delete. */
export function useRoutineMenu() {
  const navigation = useNavigation();
  const actions = useActions();
  const { openSheet } = useOverlay();

  const [duplicateRoutine] = useAsyncAction(async (routineId) => {
    await actions.duplicateRoutine(routineId);
    showToast('Routine duplicated');
  });
  const [deleteRoutine] = useAsyncAction(async (routineId) => {
    await actions.deleteRoutine(routineId);
    showUndoToast('Routine deleted', () => actions.restoreRoutine(routineId));
  });

  return function openRoutineMenu({ id: routineId, name, items }) {
    openSheet(MenuSheet, {
      title: name,
      subtitle: formatRoutineSize(items),
      items: [
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => navigation.navigate('RoutineEditor', { routineId }),
        },
        { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicateRoutine(routineId) },
        {
          label: 'Delete',
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () => deleteRoutine(routineId),
        },
      ],
    });
  };
}

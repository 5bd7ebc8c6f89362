import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { showUndoToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns a function that deletes `set`, offers Undo, and resolves to whether it succeeded. */
export function useDeleteSet(set, unit) {
  const { deleteSets, restoreSets } = useActions();
  const { haptics } = useServices();
  const [deleteSet] = useAsyncAction(async () => {
    await deleteSets([set]);
    haptics.playImpact();
    showUndoToast(`Deleted ${formatSet(set, unit)}`, () => restoreSets([set]));
  });
  return deleteSet;
}

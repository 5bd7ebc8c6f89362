import { useOverlay } from '../../context/OverlayContext';
import { useActions } from '../../context/StoreContext';
import { formatCount } from '../../utils/formatNumber';
import { showToast } from '../ui/toast';

/** Returns a function that asks whether to undo `lastImport`, and then undoes it. */
export function useUndoImport(lastImport) {
  const { showDialog } = useOverlay();
  const { undoImport } = useActions();

  async function undo() {
    if (await undoImport()) showToast('Import undone');
  }

  return () =>
    showDialog({
      icon: 'arrow-undo-outline',
      tone: 'danger',
      title: 'Undo this import?',
      message: `This removes ${formatCount(lastImport.setCount, 'imported set')}, with any changes you made. Sets you logged in Repcall stay.`,
      actions: [{ label: 'Remove', variant: 'danger', onPress: undo }],
    });
}

import { useActions } from '../../../context/StoreContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';

/** The one-tap fixes that apply to an entry: Swap, and remembering the spoken name. */
export function EntryActions({ item: { entry, entryIndex, exercise, canSwap } }) {
  const { acceptOfferedAlias, swapPreviewNumbers } = useActions();
  const [rememberName] = useAsyncAction(async () => {
    await acceptOfferedAlias(entryIndex);
    showToast(`“${entry.offeredAlias}” now means ${exercise.name}`);
  });

  return (
    <>
      {canSwap && (
        <Button
          label="Swap"
          icon="swap-horizontal"
          variant="secondary"
          isCompact
          accessibilityHint="Swaps the reps and the weight"
          onPress={() => swapPreviewNumbers(entryIndex)}
        />
      )}
      {Boolean(entry.offeredAlias) && (
        <Notice
          icon="bookmark"
          message={`Use ${exercise.name} whenever you say “${entry.offeredAlias}”?`}
          actionLabel="Remember"
          onAction={rememberName}
        />
      )}
    </>
  );
}

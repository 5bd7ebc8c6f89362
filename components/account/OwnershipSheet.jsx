import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectAccountUser } from '../../store/account/accountSelectors';
import { selectDataOwner, selectPendingCount } from '../../store/sync/syncSelectors';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAsyncAction } from '../ui/useAsyncAction';

function describeLoss(pendingCount) {
  if (pendingCount === 0) return 'It has no unsynced changes.';
  return `${formatCount(pendingCount, 'unsynced change')} will be lost.`;
}

/** Asks what to do with another account's records. AccountHost closes it once that is decided. */
export function OwnershipSheet({ onClose }) {
  const actions = useActions();
  const { showDialog } = useOverlay();
  const email = useAppState(selectAccountUser)?.email;
  const ownerEmail = useAppState(selectDataOwner)?.email;
  const ownerName = ownerEmail && ownerEmail !== email ? ownerEmail : 'an earlier account';
  const pendingCount = useAppState(selectPendingCount);
  const [runChoice, isPending] = useAsyncAction((action) => action());

  function confirmReplace() {
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Erase this phone’s log?',
      message: `${describeLoss(pendingCount)} This can’t be undone.`,
      actions: [
        {
          label: 'Erase and replace',
          variant: 'danger',
          onPress: () => runChoice(actions.replaceLocalData),
        },
      ],
    });
  }

  return (
    <Sheet
      title="Keep this phone’s workouts?"
      footer={!isPending && <Button label="Decide later" variant="text" onPress={onClose} />}
    >
      <Text color="muted">They were logged with {ownerName}. Nothing syncs until you choose.</Text>
      {isPending ? (
        <LoadingState message="Updating your log…" />
      ) : (
        <ListGroup variant="inset">
          <ListRow
            icon="git-merge-outline"
            title="Merge"
            hasChevron={false}
            subtitle={`Add them to ${email}.`}
            onPress={() => runChoice(actions.mergeLocalData)}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Replace"
            hasChevron={false}
            subtitle={`Erase this phone’s log and download this account’s. ${describeLoss(pendingCount)}`}
            onPress={confirmReplace}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}

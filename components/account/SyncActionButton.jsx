import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useActions } from '../../context/StoreContext';
import { Button } from '../ui/Button';
import { useAsyncAction } from '../ui/useAsyncAction';
import { OwnershipSheet } from './OwnershipSheet';

/** The button for an `action` of describeSyncStatus. */
export function SyncActionButton({ action, isSyncing }) {
  const actions = useActions();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const [verifyEntitlement, isVerifying] = useAsyncAction(
    actions.verifyAccountEntitlement,
    'Couldn’t check your subscription. Try again later.',
  );

  const propsByAction = {
    sync: {
      label: 'Sync now',
      variant: 'secondary',
      isLoading: isSyncing,
      onPress: () => actions.syncNow(),
    },
    verify: {
      label: 'Check again',
      variant: 'secondary',
      isLoading: isVerifying,
      onPress: () => verifyEntitlement(),
    },
    subscribe: {
      label: 'See Premium',
      onPress: () => navigation.navigate('Paywall', { feature: 'sync' }),
    },
    choose: { label: 'Merge or replace', onPress: () => openSheet(OwnershipSheet) },
  };

  return action ? <Button {...propsByAction[action]} /> : null;
}

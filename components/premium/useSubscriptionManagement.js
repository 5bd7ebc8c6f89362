import { useActions } from '../../context/StoreContext';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns a function that opens the store's subscription page. */
export function useSubscriptionManagement() {
  const actions = useActions();
  const [openManagement] = useAsyncAction(
    () => actions.openSubscriptionManagement(),
    'Couldn’t open the store. You’ll find Subscriptions under your account there.',
  );
  return openManagement;
}

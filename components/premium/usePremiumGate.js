import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useActions, useAppState } from '../../context/StoreContext';
import { selectIsPremium } from '../../store/premium/premiumSelectors';

/**
 * Returns `requirePremium(feature, onAllowed?)`. For a subscriber it calls `onAllowed` at once;
 * otherwise it opens the paywall for `feature`, which calls `onAllowed` after a purchase.
 */
export function usePremiumGate() {
  const navigation = useNavigation();
  const actions = useActions();
  const isPremium = useAppState(selectIsPremium);

  return useCallback(
    (feature, onAllowed) => {
      if (isPremium) return onAllowed?.();
      actions.swapPaywallContinuation(onAllowed);
      navigation.navigate('Paywall', { feature });
    },
    [actions, isPremium, navigation],
  );
}

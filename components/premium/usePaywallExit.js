import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { showToast } from '../ui/toast';

/**
 * Closes the paywall and continues the gated action once Premium is active, whether through a
 * purchase, a restore, an approved payment or a sign-in.
 */
export function usePaywallExit() {
  const navigation = useNavigation();
  const actions = useActions();
  const { haptics } = useServices();
  const isPremium = useAppState(selectIsPremium);
  // While another screen covers the paywall, going back would close that screen.
  const isFocused = useIsFocused();

  const continueGatedAction = useEffectEvent(() => {
    const continuation = actions.swapPaywallContinuation(null);
    haptics.playSuccess();
    showToast('Premium is unlocked');
    navigation.goBack();
    continuation?.();
  });

  useEffect(() => {
    if (isPremium && isFocused) continueGatedAction();
  }, [isPremium, isFocused]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => actions.swapPaywallContinuation(null)),
    [actions, navigation],
  );
}

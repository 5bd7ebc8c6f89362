import { useRef, useState } from 'react';

import { useActions, useAppState } from '../../context/StoreContext';
import { selectPaymentState } from '../../store/premium/premiumSelectors';

/**
 * Runs one purchase or restore at a time. `operation` is `purchase`, `restore` or null. `outcome`
 * is the store's payment state if it has one, or else the last status or error code, or null.
 */
export function usePurchaseFlow() {
  const actions = useActions();
  const paymentState = useAppState(selectPaymentState);
  const [operation, setOperation] = useState(null);
  const [outcome, setOutcome] = useState(null);
  // State alone would miss a second tap that arrives before the next render.
  const isBusyRef = useRef(false);

  async function runOperation(name, request) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setOperation(name);
    setOutcome(null);
    setOutcome(await request());
    setOperation(null);
    isBusyRef.current = false;
  }

  function buyPlan(plan) {
    return runOperation('purchase', () => actions.purchasePlan(plan).catch((error) => error.code));
  }

  function restorePurchases() {
    return runOperation('restore', () =>
      actions.restorePurchases().then(
        (status) => (status === 'cancelled' ? null : status),
        () => 'restoreFailed',
      ),
    );
  }

  return { operation, outcome: paymentState ?? outcome, buyPlan, restorePurchases };
}

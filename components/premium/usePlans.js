import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

const LOADING_STATE = { plans: null, errorCode: null };

/** Loads the store's plans, and again after a failure when the connection returns. */
export function usePlans() {
  const { billing, network } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state === LOADING_STATE;
  const hasFailed = state.errorCode !== null;

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    billing.getPlans().then(
      (plans) => isCurrent && setState({ plans, errorCode: null }),
      (error) => isCurrent && setState({ plans: null, errorCode: error.code }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isLoading]);

  useEffect(() => {
    if (!hasFailed) return undefined;
    return network.subscribe((isOnline) => isOnline && setState(LOADING_STATE));
  }, [network, hasFailed]);

  return { ...state, reloadPlans: () => setState(LOADING_STATE) };
}

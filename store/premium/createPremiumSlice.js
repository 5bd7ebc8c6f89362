import { findNextExpiryTime } from '../../domain/premium/entitlement';

const CACHE_NAME = 'entitlements';
// setTimeout overflows after 24.8 days, so a distant expiry is approached in steps.
const MAX_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

const INITIAL_STATE = { storeEntitlement: null, accountEntitlement: null, proof: null };

export function createPremiumSlice({ store, services, database, actions }) {
  const { billing, clock } = services;
  let isRunning = false;
  let expiryTimer;
  let lastRequestId = 0;
  let appliedRequestId = 0;
  let paywallContinuation = null;

  const getState = () => store.getState().premium;

  function scheduleExpiryCheck() {
    clearTimeout(expiryTimer);
    const { storeEntitlement, accountEntitlement } = getState();
    const expiryTime = findNextExpiryTime([storeEntitlement, accountEntitlement], clock.now());
    if (!isRunning || expiryTime === null) return;
    expiryTimer = setTimeout(checkExpiry, Math.min(expiryTime - clock.now(), MAX_TIMER_DELAY_MS));
  }

  function checkExpiry() {
    actions.refreshTime();
    scheduleExpiryCheck();
    refreshEntitlement();
    // A failed check leaves the cached entitlement to its grace period.
    if (getState().accountEntitlement?.premium) actions.verifyAccountEntitlement().catch(() => {});
  }

  async function updateEntitlements(changes) {
    store.setState({ premium: { ...getState(), ...changes } });
    scheduleExpiryCheck();
    const { storeEntitlement, accountEntitlement } = getState();
    // A full disk must not undo a purchase, and the next check rebuilds the cache.
    await database.setValue(CACHE_NAME, { storeEntitlement, accountEntitlement }).catch(() => {});
  }

  async function applyStoreEntitlement({ proof, ...storeEntitlement }, requestId) {
    // A slow check that began before a purchase must not overwrite its result.
    if (!isRunning || requestId < appliedRequestId) return;
    appliedRequestId = requestId;

    const previous = getState();
    const isSameProof = proof?.token === previous.proof?.token;
    const isStillFree = [storeEntitlement, previous.storeEntitlement].every(
      (entitlement) => !entitlement?.premium && !entitlement?.paymentState,
    );
    if (isStillFree) return;
    await updateEntitlements({ storeEntitlement, proof: isSameProof ? previous.proof : proof });
  }

  /** Asks the device's store again. Never rejects: a failed check keeps the cached entitlement. */
  async function refreshEntitlement() {
    const requestId = ++lastRequestId;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) await applyStoreEntitlement(entitlement, requestId);
  }

  /** Resolves to `purchased`, `pending` or `cancelled`, or rejects with a BillingError. */
  async function purchasePlan(plan) {
    const { status, entitlement } = await billing.purchase(plan);
    if (entitlement) await applyStoreEntitlement(entitlement, ++lastRequestId);
    return status;
  }

  /** Asks the store, then the signed-in account. Resolves to `restored`, `notFound` or `cancelled`. */
  async function restorePurchases() {
    const { status, entitlement } = await billing.restore();
    await applyStoreEntitlement(entitlement, ++lastRequestId);
    if (status !== 'notFound') return status;
    return (await actions.verifyAccountEntitlement())?.premium ? 'restored' : 'notFound';
  }

  /** Takes the server's `{ premium, plan, expiresAt }`, or null when nobody is signed in. */
  async function setAccountEntitlement(entitlement) {
    if (!entitlement && !getState().accountEntitlement) return;
    await updateEntitlements({
      accountEntitlement: entitlement && { ...entitlement, checkedAt: clock.now() },
    });
  }

  /** Replaces the callback that continues a gated action after a purchase, and returns the old one. */
  function swapPaywallContinuation(continuation) {
    const previousContinuation = paywallContinuation;
    paywallContinuation = continuation;
    return previousContinuation;
  }

  function start() {
    isRunning = true;
    store.setState({ premium: { ...INITIAL_STATE, ...database.getValue(CACHE_NAME) } });
    scheduleExpiryCheck();
    refreshEntitlement();

    const unsubscribeFunctions = [
      billing.subscribe(refreshEntitlement),
      services.network.subscribe((isOnline) => isOnline && refreshEntitlement()),
      services.appState.subscribe((isActive) => {
        if (!isActive) return;
        // Timers do not advance while the app is suspended.
        scheduleExpiryCheck();
        refreshEntitlement();
      }),
    ];
    return () => {
      isRunning = false;
      clearTimeout(expiryTimer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  }

  return {
    initialState: { premium: INITIAL_STATE },
    actions: {
      refreshEntitlement,
      purchasePlan,
      restorePurchases,
      setAccountEntitlement,
      swapPaywallContinuation,
      openSubscriptionManagement: () => services.links.openUrl(billing.managementUrl),
    },
    start,
  };
}

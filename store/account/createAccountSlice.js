import { CloudError } from '../../domain/sync/CloudError';
import { selectPurchaseProof } from '../premium/premiumSelectors';
import { createEntitlementVerifier } from './createEntitlementVerifier';
import { createSignInActions } from './createSignInActions';

const NO_ANSWER = { entitlement: null, proofErrorCode: null, hasVerificationFailed: false };

// A background check that fails is repeated on the next trigger, and sync reports its own errors.
function ignoreError() {}

export function createAccountSlice({ store, services, actions }) {
  const { cloud, network, appState, clock } = services;
  const getAccount = () => store.getState().account;
  let isSignOutRequested = false;

  function updateAccount(changes) {
    store.setState({ account: { ...getAccount(), ...changes } });
  }

  const signInActions = createSignInActions({ store, cloud, updateAccount });
  const verifier = createEntitlementVerifier({ store, cloud, actions, updateAccount });
  const verifyInBackground = () => verifier.verifyEntitlement().catch(ignoreError);

  function handleUserChange(user) {
    const previousUser = getAccount().user;
    // At launch the SDK drops a refused session silently; only its cached entitlement remains.
    const hadSession = Boolean(previousUser ?? store.getState().premium.accountEntitlement);
    const hasSessionEnded = hadSession && !user && !isSignOutRequested;
    isSignOutRequested = false;
    updateAccount({ ...NO_ANSWER, user, isLoaded: true });
    if (hasSessionEnded) updateAccount({ notice: 'sessionEnded' });
    // The cached entitlement survives only a launch that restores the session.
    if (previousUser || !user) actions.setAccountEntitlement(null);
    if (user) verifyInBackground();
  }

  function refreshStaleState() {
    const { user, entitlement } = getAccount();
    if (!user) return;
    if (!user.isEmailVerified) signInActions.reloadUser().catch(ignoreError);
    if (!entitlement?.premium || entitlement.expiresAt <= clock.now()) verifyInBackground();
  }

  function signOut() {
    isSignOutRequested = true;
    return cloud.signOut();
  }

  /** Deletes the account and its cloud data. Local records stay, queued for a future account. */
  async function deleteAccount() {
    if (!network.isOnline()) throw new CloudError('unreachable', 'deleteAccount failed: offline');
    updateAccount({ isDeleting: true });
    try {
      // First, because a call that fails may already have removed some of the cloud data.
      await actions.forgetCloudCopy();
      await verifier.runExclusively(async () => {
        await cloud.deleteAccount();
        await signOut();
      });
    } finally {
      updateAccount({ isDeleting: false });
    }
  }

  function start() {
    const unsubscribers = [
      cloud.subscribeToUser(handleUserChange),
      appState.subscribe((isActive) => isActive && refreshStaleState()),
      network.subscribe((isOnline) => isOnline && refreshStaleState()),
      // Covers a purchase, a restore and a renewal.
      store.subscribe((state, previousState) => {
        if (selectPurchaseProof(state) !== selectPurchaseProof(previousState)) verifyInBackground();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    initialState: {
      account: {
        ...NO_ANSWER,
        isAvailable: Boolean(cloud),
        /** False until the stored session has been restored or found absent. */
        isLoaded: !cloud,
        user: null,
        isDeleting: false,
        notice: null,
      },
    },
    actions: {
      ...signInActions,
      signOut,
      deleteAccount,
      verifyAccountEntitlement: verifier.verifyEntitlement,
      dismissAccountNotice: () => updateAccount({ notice: null }),
    },
    start: cloud ? start : undefined,
  };
}

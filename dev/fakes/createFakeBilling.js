import { add } from 'date-fns/add';
import { v4 as createUuid } from 'uuid';

import { PLANS } from '../../constants/premium';
import { findPlan, getProductId } from '../../domain/premium/plans';
import { createStoreBilling } from '../../services/billing/createStoreBilling';
import { CodedError } from '../../utils/CodedError';
import { createSandboxProof } from '../functions/sandboxProof';

const STORAGE_KEY = 'dev:billing';
const PRICES = { weekly: 1.99, monthly: 4.99, yearly: 29.99 };
const PERIODS = { weekly: { weeks: 1 }, monthly: { months: 1 }, yearly: { years: 1 } };

const INITIAL_STATE = {
  /** `success`, `cancel`, `pending` or `error`. */
  purchaseOutcome: 'success',
  isStoreAvailable: true,
  responseDelayMs: 0,
  /** `{ purchaseId, plan, state, expiresAt, willRenew, isOnDevice }`, or null. */
  subscription: null,
};

function createStoreError(code) {
  return new CodedError(code, `The sandbox store answered ${code}.`);
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function toPurchase({ purchaseId, plan, state, expiresAt, willRenew }) {
  const proof = createSandboxProof({ purchaseId, plan, expiresAt });
  return { productId: getProductId(plan), state, expiresAt, willRenew, proof };
}

/**
 * A sandbox store behind the production billing policy. Like a real store, it keeps its state
 * when the app restarts. It never renews by itself: a subscription lapses at its `expiresAt`.
 */
export function createFakeBilling({ network, clock, storage }) {
  const purchaseListeners = new Set();
  const stateListeners = new Set();
  // A real store does not depend on the app's storage, so storage failures are ignored.
  let statePromise = storage
    .getItem(STORAGE_KEY)
    .catch(() => null)
    .then((text) => ({ ...INITIAL_STATE, ...JSON.parse(text) }));

  async function updateState(getChanges) {
    statePromise = statePromise.then((state) => ({ ...state, ...getChanges(state) }));
    const state = await statePromise;
    await storage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(() => {});
    stateListeners.forEach((listener) => listener(state));
  }

  async function updateSubscription(getSubscription) {
    await updateState((state) => ({ subscription: getSubscription(state.subscription) }));
    purchaseListeners.forEach((listener) => listener());
  }

  function createSubscription({ plan = 'yearly', ...overrides } = {}) {
    return {
      purchaseId: createUuid(),
      plan,
      state: 'active',
      willRenew: true,
      isOnDevice: true,
      ...overrides,
      expiresAt: overrides.expiresAt ?? add(clock.now(), PERIODS[plan]).getTime(),
    };
  }

  async function connectToStore() {
    const { responseDelayMs } = await statePromise;
    if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    const state = await statePromise;
    if (!state.isStoreAvailable || !network.isOnline()) throw createStoreError('NETWORK_ERROR');
    return state;
  }

  const adapter = {
    storeName: 'the store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    async getProducts() {
      await connectToStore();
      return PLANS.map(({ plan, productId }) => ({
        productId,
        displayPrice: `$${PRICES[plan]}`,
        price: PRICES[plan],
      }));
    },

    async getPurchases() {
      const { subscription } = await connectToStore();
      const isListed = subscription?.isOnDevice && subscription.expiresAt > clock.now();
      return isListed ? [toPurchase(subscription)] : [];
    },

    async purchase(productId) {
      const { purchaseOutcome } = await connectToStore();
      if (purchaseOutcome === 'cancel') throw createStoreError('USER_CANCELLED');
      if (purchaseOutcome === 'error') throw createStoreError('ERROR');

      const isPending = purchaseOutcome === 'pending';
      const subscription = createSubscription({
        plan: findPlan(productId),
        state: isPending ? 'pending' : 'active',
      });
      await updateState(() => ({ subscription }));
      return { status: isPending ? 'pending' : 'purchased', purchases: [toPurchase(subscription)] };
    },

    async syncPurchases() {
      await connectToStore();
      await updateState(({ subscription }) => ({
        subscription: subscription && { ...subscription, isOnDevice: true },
      }));
    },
  };

  const subscribe = (listener) => addListener(purchaseListeners, listener);

  const controls = {
    getState: () => statePromise,
    watchState: (listener) => addListener(stateListeners, listener),
    /** Sets any of `purchaseOutcome`, `isStoreAvailable` and `responseDelayMs`. */
    configure: (changes) => updateState(() => changes),
    /** Creates a subscription outside the app. With `isOnDevice: false`, only Restore finds it. */
    subscribe: (options) => updateSubscription(() => createSubscription(options)),
    /** Changes the existing subscription, for example its `expiresAt`, `state` or `willRenew`. */
    changeSubscription: (changes) =>
      updateSubscription((subscription) => subscription && { ...subscription, ...changes }),
    completePendingPurchase: () => controls.changeSubscription({ state: 'active' }),
    expireSubscription: () => controls.changeSubscription({ expiresAt: clock.now() }),
  };

  return { ...createStoreBilling({ adapter, subscribe, network, clock }), controls };
}

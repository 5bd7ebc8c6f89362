import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { startTestStore } from '../../test/support/startTestStore';
import { selectIsPremium, selectPurchaseProof } from './premiumSelectors';

const DAY_MS = 86_400_000;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function launchApp(services) {
  const appStore = await startTestStore(services);
  await advanceTime(0);
  const isPremium = () => appStore.select(selectIsPremium);
  return { ...appStore, isPremium, controls: appStore.services.billing.controls };
}

/** Launches the app with a subscription that expires in `remainingMs`. */
async function launchAsSubscriber(remainingMs = DAY_MS) {
  const services = createFakeServices();
  await services.billing.controls.subscribe({ expiresAt: Date.now() + remainingMs });
  return launchApp(services);
}

async function relaunchApp({ stop, services }, closedDurationMs = 0) {
  stop();
  await advanceTime(closedDurationMs);
  return launchApp(services);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});
afterEach(() => jest.useRealTimers());

describe('purchase', () => {
  test('grants Premium', async () => {
    const { actions, isPremium } = await launchApp();
    await actions.purchasePlan('monthly');
    expect(isPremium()).toBe(true);
  });

  test.each(['cancel', 'pending'])('the outcome %s grants nothing', async (purchaseOutcome) => {
    const { actions, controls, isPremium } = await launchApp();
    await controls.configure({ purchaseOutcome });
    await actions.purchasePlan('monthly');
    expect(isPremium()).toBe(false);
  });

  test('grants Premium although the cache cannot be written', async () => {
    const { actions, services, isPremium } = await launchApp();
    services.storage.controls.isDiskFull = true;
    await actions.purchasePlan('monthly');
    expect(isPremium()).toBe(true);
  });

  test('is not undone by a slower check that began before it', async () => {
    const { actions, services, isPremium } = await launchApp();
    const freeEntitlement = await services.billing.getEntitlement();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5000, freeEntitlement)));
    actions.refreshEntitlement();

    await actions.purchasePlan('monthly');
    await advanceTime(5000);
    expect(isPremium()).toBe(true);
  });
});

describe('while checks fail', () => {
  async function launchAndLoseStore() {
    const app = await launchAsSubscriber(DAY_MS);
    await app.controls.configure({ isStoreAvailable: false });
    return app;
  }

  test('Premium continues just after the expiry', async () => {
    const app = await relaunchApp(await launchAndLoseStore(), DAY_MS + 1);
    expect(app.isPremium()).toBe(true);
  });

  test('Premium continues until just before three days after the expiry', async () => {
    const app = await relaunchApp(await launchAndLoseStore(), 4 * DAY_MS - 1);
    expect(app.isPremium()).toBe(true);
  });

  test('Premium ends three days after the expiry', async () => {
    const app = await relaunchApp(await launchAndLoseStore(), 4 * DAY_MS);
    expect(app.isPremium()).toBe(false);
  });

  test('a running app notices the end of the grace period', async () => {
    const { isPremium } = await launchAndLoseStore();
    await advanceTime(4 * DAY_MS);
    expect(isPremium()).toBe(false);
  });
});

describe('a successful check', () => {
  test('ends Premium at the expiry in a running app, without a grace period', async () => {
    const { isPremium } = await launchAsSubscriber(40 * DAY_MS);
    await advanceTime(40 * DAY_MS);
    expect(isPremium()).toBe(false);
  });

  test('runs when the connection returns', async () => {
    const { services, isPremium } = await launchAsSubscriber(DAY_MS);
    services.network.controls.setOnline(false);
    await advanceTime(2 * DAY_MS);

    services.network.controls.setOnline(true);
    await advanceTime(0);
    expect(isPremium()).toBe(false);
  });

  test('runs on return to the foreground', async () => {
    const { services, isPremium } = await launchAsSubscriber(DAY_MS);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    services.appState.controls.setActive(true);
    await advanceTime(0);
    expect(isPremium()).toBe(false);
  });

  test('keeps the same proof object while the token is unchanged', async () => {
    const { actions, select } = await launchAsSubscriber();
    const proof = select(selectPurchaseProof);
    await actions.refreshEntitlement();
    expect(select(selectPurchaseProof)).toBe(proof);
  });
});

test('launch uses the cache without waiting for a slow store', async () => {
  const app = await launchAsSubscriber();
  await app.controls.configure({ responseDelayMs: 60_000 });
  expect((await relaunchApp(app)).isPremium()).toBe(true);
});

test('a check writes nothing on the free tier', async () => {
  const { services } = await launchApp();
  expect(services.storage.controls.writes).toEqual([]);
});

describe("the account's entitlement", () => {
  async function launchWithAccountEntitlement() {
    const app = await launchApp();
    const expiresAt = Date.now() + DAY_MS;
    await app.actions.setAccountEntitlement({ premium: true, plan: 'yearly', expiresAt });
    return app;
  }

  test("grants Premium although the device's store lists nothing", async () => {
    const { actions, isPremium } = await launchWithAccountEntitlement();
    await actions.refreshEntitlement();
    expect(isPremium()).toBe(true);
  });

  test('is forgotten at sign-out', async () => {
    const { actions, isPremium } = await launchWithAccountEntitlement();
    await actions.setAccountEntitlement(null);
    expect(isPremium()).toBe(false);
  });

  test('is verified again at its expiry', async () => {
    const { actions } = await launchWithAccountEntitlement();
    actions.verifyAccountEntitlement = jest.fn().mockResolvedValue(null);
    await advanceTime(DAY_MS);
    expect(actions.verifyAccountEntitlement).toHaveBeenCalledTimes(1);
  });

  test('is what Restore falls back to', async () => {
    const { actions } = await launchApp();
    actions.verifyAccountEntitlement = jest.fn().mockResolvedValue({ premium: true });
    expect(await actions.restorePurchases()).toBe('restored');
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeNetwork } from '../../dev/fakes/createFakeDeviceServices';
import { submitLogin } from '../support/renderAccountApp';
import { advanceTime, press, renderApp, restartApp, TEST_START_TIME } from '../support/renderApp';
import { createTestServer, FIRST_LOGIN } from '../support/syncDevices';

const DAY_MS = 86_400_000;
const BANNER = /^Keep every workout/;
const BUY_BUTTON = /^Buy for/;

const queryBanner = () => screen.queryByRole('button', { name: BANNER });

function renderWithSubscription(options) {
  return renderApp({ seed: (appStore, { billing }) => billing.controls.subscribe(options) });
}

async function openPaywall(sandboxSettings) {
  const services = await renderApp({
    seed: (appStore, { billing }) => billing.controls.configure(sandboxSettings),
  });
  await press(BANNER);
  return services;
}

describe('the banner', () => {
  test('shows on the free tier', async () => {
    await renderApp();
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('acceptance check 12: a subscriber sees no promotional banner', async () => {
    await renderWithSubscription();
    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
    expect(queryBanner()).toBeNull();
  });

  test('returns when the subscription expires while the app is running', async () => {
    await renderWithSubscription({ expiresAt: TEST_START_TIME + 60_000 });
    await advanceTime(60_000);
    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('while the store is unreachable', () => {
  async function relaunchAfterExpiry(overdueMs) {
    const expiresAt = TEST_START_TIME + DAY_MS;
    const services = await renderWithSubscription({ expiresAt });
    await services.billing.controls.configure({ isStoreAvailable: false });
    await restartApp(services, expiresAt + overdueMs - Date.now());
  }

  test('Premium continues at the start of the grace period', async () => {
    await relaunchAfterExpiry(0);
    expect(queryBanner()).toBeNull();
  });

  test('Premium continues in the last minute of the grace period', async () => {
    await relaunchAfterExpiry(3 * DAY_MS - 60_000);
    expect(queryBanner()).toBeNull();
  });

  test('Premium ends with the grace period', async () => {
    await relaunchAfterExpiry(3 * DAY_MS);
    expect(queryBanner()).toBeOnTheScreen();
  });

  test('Settings says when the grace period ends', async () => {
    await relaunchAfterExpiry(0);
    await press('Settings');
    expect(screen.getByText(/Go online by Jan 19/)).toBeOnTheScreen();
  });
});

describe('the paywall', () => {
  test("lists the three plans with the store's prices", async () => {
    await openPaywall();
    expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual([
      'Yearly, $29.99 a year, Save 49%',
      'Monthly, $4.99 a month',
      'Weekly, $1.99 a week',
    ]);
  });

  test('buys the selected plan', async () => {
    const { billing } = await openPaywall();
    fireEvent.press(screen.getByRole('radio', { name: /^Weekly/ }));
    await press('Buy for $1.99 / week');
    expect((await billing.controls.getState()).subscription.plan).toBe('weekly');
  });

  test('starts one purchase for a double tap', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: BUY_BUTTON });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('continues to the feature that was tapped after a purchase', async () => {
    await renderApp();
    await press('Routines');
    await press(BUY_BUTTON);
    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });

  test('forgets the tapped feature when it is closed', async () => {
    await renderApp();
    await press('Routines');
    await press('Close');
    await press(BANNER);
    await press(BUY_BUTTON);
    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
  });

  test.each([
    ['cancel', 'Purchase canceled. You weren’t charged.'],
    ['error', 'The purchase didn’t go through'],
    ['pending', 'Waiting for your payment'],
  ])('explains the purchase outcome %s', async (purchaseOutcome, expectedText) => {
    await openPaywall({ purchaseOutcome });
    await press(BUY_BUTTON);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers no purchase before the prices have loaded', async () => {
    await openPaywall({ responseDelayMs: 5000 });
    expect(screen.getByRole('button', { name: 'Getting prices' })).toBeBusy();
  });

  test('loads the prices again after the store was unavailable', async () => {
    const { billing } = await openPaywall({ isStoreAvailable: false });
    await billing.controls.configure({ isStoreAvailable: true });
    await press('Try again');
    expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
  });

  test('sends a suspended subscriber to the store in place of selling again', async () => {
    const { billing, links } = await renderWithSubscription({ state: 'suspended' });
    await press(BANNER);
    expect(screen.queryByRole('button', { name: BUY_BUTTON })).toBeNull();

    await press('Manage subscription');
    expect(links.controls.opened).toEqual([billing.managementUrl]);
  });

  test.each([
    ['Terms', 'Terms of Use'],
    ['Privacy', 'Privacy Policy'],
  ])('opens the text behind %s', async (buttonName, expectedTitle) => {
    await openPaywall();
    await press(buttonName);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const services = await openPaywall({ purchaseOutcome: 'pending' });
    await press(BUY_BUTTON);
    return services;
  }

  test('unlocks Premium when it is approved while the paywall is open', async () => {
    const { billing } = await startPendingPurchase();
    await act(() => billing.controls.completePendingPurchase());
    expect(await screen.findByText('Premium is unlocked')).toBeOnTheScreen();
  });

  test('unlocks Premium when it completes after the app was closed', async () => {
    const services = await startPendingPurchase();
    screen.unmount();
    await services.billing.controls.completePendingPurchase();
    await restartApp(services, DAY_MS);
    expect(screen.getByRole('button', { name: 'Start workout' })).toBeOnTheScreen();
    expect(queryBanner()).toBeNull();
  });
});

describe('Restore', () => {
  test('unlocks a subscription from another device without an account', async () => {
    await renderWithSubscription({ isOnDevice: false });
    await press(BANNER);
    await press('Restore');
    expect(screen.getByText('Premium is unlocked')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test("offers sign-in, which restores the account's subscription and continues", async () => {
    const network = createFakeNetwork();
    await renderApp({ services: { network, cloud: createTestServer().createClient({ network }) } });
    await press('Routines');
    await press('Restore');
    await press('Sign in');
    await submitLogin(FIRST_LOGIN);
    expect(await screen.findByText('No routines yet')).toBeOnTheScreen();
  });

  test('does not claim that there is nothing when the store is unreachable', async () => {
    await openPaywall({ isStoreAvailable: false });
    await press('Restore');
    expect(screen.getByText('Couldn’t restore')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the plan and its renewal date', async () => {
    await renderWithSubscription({ plan: 'monthly' });
    await press('Settings');
    expect(screen.getByText('Premium · Monthly')).toBeOnTheScreen();
    expect(screen.getByText('Renews Feb 15')).toBeOnTheScreen();
  });

  test("opens the store's subscription page", async () => {
    const { billing, links } = await renderWithSubscription();
    await press('Settings');
    await press('Manage subscription');
    expect(links.controls.opened).toEqual([billing.managementUrl]);
  });
});

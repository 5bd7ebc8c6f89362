import { press, waitForText } from '../sceneSteps.mjs';

function callSandbox(page, name, argument) {
  return page.evaluate(
    (call) => window.repcallPreview.services.billing.controls[call.name](call.argument),
    { name, argument },
  );
}

const openPaywall = (page) => press(page, /^Keep every workout/);

async function buyPlan(page, sandboxSettings) {
  await openPaywall(page);
  await waitForText(page, /^Buy for/);
  await callSandbox(page, 'configure', sandboxSettings);
  await press(page, /^Buy for/);
}

async function showSubscriptionSettings(page, text) {
  await press(page, 'Settings');
  await page.getByText(text).scrollIntoViewIfNeeded();
}

export const SCENES = [
  { name: 'paywall-history', history: 'month', run: openPaywall },
  { name: 'paywall-routines', run: (page) => press(page, /^Routines/) },
  {
    name: 'paywall-export',
    run: (page) => press(page, /^History/).then(() => press(page, 'Export')),
  },
  {
    name: 'paywall-charts',
    history: 'month',
    run: async (page) => {
      await press(page, /^Progress/);
      await press(page, /record \d/);
      await press(page, /Strength and volume charts/);
    },
  },
  { name: 'paywall-terms', run: (page) => openPaywall(page).then(() => press(page, 'Terms')) },
  {
    name: 'paywall-loading',
    run: async (page) => {
      await callSandbox(page, 'configure', { responseDelayMs: 60_000 });
      await openPaywall(page);
    },
  },
  {
    name: 'paywall-store-unavailable',
    run: async (page) => {
      await callSandbox(page, 'configure', { isStoreAvailable: false });
      await openPaywall(page);
    },
  },
  { name: 'paywall-purchasing', run: (page) => buyPlan(page, { responseDelayMs: 60_000 }) },
  { name: 'paywall-pending', run: (page) => buyPlan(page, { purchaseOutcome: 'pending' }) },
  { name: 'paywall-cancelled', run: (page) => buyPlan(page, { purchaseOutcome: 'cancel' }) },
  { name: 'paywall-failed', run: (page) => buyPlan(page, { purchaseOutcome: 'error' }) },
  { name: 'paywall-success', run: (page) => buyPlan(page, { purchaseOutcome: 'success' }) },
  {
    name: 'paywall-on-hold',
    run: async (page) => {
      await callSandbox(page, 'subscribe', { state: 'suspended' });
      await openPaywall(page);
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    run: async (page) => {
      await openPaywall(page);
      await press(page, 'Restore');
      await waitForText(page, 'Nothing to restore');
    },
  },
  {
    name: 'paywall-privacy',
    run: async (page) => {
      await openPaywall(page);
      await press(page, 'Privacy');
    },
  },
  { name: 'subscription-free', run: (page) => showSubscriptionSettings(page, 'Restore purchases') },
  {
    name: 'subscription-active',
    isPremium: true,
    run: (page) => showSubscriptionSettings(page, 'Manage subscription'),
  },
  {
    name: 'subscription-grace-period',
    seed: async ({ actions }, { services: { billing } }) => {
      await billing.controls.subscribe({ plan: 'monthly', expiresAt: Date.now() + 1000 });
      await actions.refreshEntitlement();
      await billing.controls.configure({ isStoreAvailable: false });
    },
    run: (page) => showSubscriptionSettings(page, /^Couldn’t confirm your renewal/),
  },
];

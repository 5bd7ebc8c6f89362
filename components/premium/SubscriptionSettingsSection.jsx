// PLACEHOLDER
export function SubscriptionSettingsSection() {
  return null;
}

// PLACEHOLDER
export function AccountSettingsSection() {
  return null;
}

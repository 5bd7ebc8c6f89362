// PLACEHOLDER
export function DataSettingsSection() {
  return null;
}

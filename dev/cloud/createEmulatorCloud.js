// PLACEHOLDER
export function createEmulatorCloud() {
  return null;
}

// PLACEHOLDER
export function createProductionCloud() {
  return null;
}

/** A preview with a blocking warning never auto-confirms. Only a reused weight does not block. */
export function isBlockingWarning(warning) {
  return warning.code !== 'weightReused';
}

// PLACEHOLDER
export function useExport() {
  return () => {};
}

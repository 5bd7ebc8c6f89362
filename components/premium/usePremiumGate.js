// PLACEHOLDER
export function usePremiumGate() {
  return (feature, onAllowed) => onAllowed();
}

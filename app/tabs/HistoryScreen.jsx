// PLACEHOLDER
export function HistoryScreen() {
  return null;
}

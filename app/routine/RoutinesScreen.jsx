// PLACEHOLDER
export function RoutinesScreen() {
  return null;
}

// PLACEHOLDER
export function WorkoutSummaryScreen() {
  return null;
}

// PLACEHOLDER
export function WorkoutDetailScreen() {
  return null;
}

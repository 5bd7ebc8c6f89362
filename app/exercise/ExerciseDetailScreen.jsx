// PLACEHOLDER
export function ExerciseDetailScreen() {
  return null;
}

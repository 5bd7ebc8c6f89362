// PLACEHOLDER
export function ExercisesScreen() {
  return null;
}

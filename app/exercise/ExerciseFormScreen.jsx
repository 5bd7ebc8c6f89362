// PLACEHOLDER
export function ExerciseFormScreen() {
  return null;
}

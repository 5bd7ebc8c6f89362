// PLACEHOLDER
export function RoutineEditorScreen() {
  return null;
}

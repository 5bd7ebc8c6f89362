// PLACEHOLDER
export function createRoutineSlice() {
  return {};
}

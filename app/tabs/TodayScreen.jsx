// PLACEHOLDER
export function TodayScreen() {
  return null;
}

// PLACEHOLDER
export function OnboardingScreen() {
  return null;
}

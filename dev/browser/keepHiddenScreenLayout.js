const HIDDEN_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * A covered screen keeps its layout on a phone, but gets `display: none` in a browser. Its FlashList
 * would then measure every row as 0, render them all, and lose its scroll position.
 */
export function keepHiddenScreenLayout() {
  const styleElement = document.createElement('style');
  styleElement.textContent = HIDDEN_SCREEN_RULE;
  document.head.append(styleElement);
}

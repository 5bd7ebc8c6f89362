import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Styles what the app does not draw itself: system prompts, pickers and the root view. */
export function createAppearance() {
  return {
    /** `preference` is `system`, `light` or `dark`. */
    setThemePreference(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    },

    /** The root view shows through screen transitions and behind the keyboard. */
    setBackgroundColor(color) {
      // Android rejects while it has no activity, and then there is no root view to style.
      setBackgroundColorAsync(color).catch(() => {});
    },
  };
}

import { Platform } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const HIGHLIGHT_OPACITY_HEX = '66';

/** Returns the TextInput props that apply the theme to its placeholder, cursor and selection. */
export function useInputColorProps() {
  const { accent, muted } = useTheme().colors;

  return {
    placeholderTextColor: muted,
    cursorColor: accent,
    selectionHandleColor: accent,
    // iOS derives the cursor and a lighter highlight from this colour. Android draws it as given.
    selectionColor: Platform.OS === 'android' ? accent + HIGHLIGHT_OPACITY_HEX : accent,
  };
}

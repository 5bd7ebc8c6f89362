import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEMES } from '../constants/tokens';

const ThemeContext = createContext(THEMES.dark);

// One style sheet per factory and theme, shared by every instance of a component.
const styleCaches = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]));

function getStyles(createStyles, theme) {
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  return cache.get(createStyles);
}

/** `preference` is `system`, `light` or `dark`. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme] ?? THEMES.dark}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** `createStyles(theme)` must be declared at module level, because its identity is the cache key. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}

import { DEFAULT_INCREMENTS, UNITS } from '../../constants/training';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

// What a setting must satisfy besides having the type of its default.
const SETTING_CHECKS = {
  unit: (unit) => UNITS.includes(unit),
  increment: (increment) => increment > 0,
  theme: (theme) => THEME_PREFERENCES.includes(theme),
  restSeconds: (seconds) => seconds > 0,
};

export function createDefaultSettings(unit) {
  return {
    unit,
    increment: DEFAULT_INCREMENTS[unit],
    onboarded: false,
    theme: 'system',
    autoConfirm: false,
    readBack: true,
    restTimer: true,
    restSeconds: 120,
    restAlert: false,
    handsFreeIntroSeen: false,
    networkHandsFree: false,
    earbudMicrophone: false,
    reportedUnreadableValueCount: 0,
  };
}

/** Returns `defaultSettings` with each valid value of `storedSettings`, which may be null. */
export function restoreSettings(storedSettings, defaultSettings) {
  const validEntries = Object.entries(storedSettings ?? {}).filter(
    ([name, value]) =>
      typeof value === typeof defaultSettings[name] && (SETTING_CHECKS[name]?.(value) ?? true),
  );
  return { ...defaultSettings, ...Object.fromEntries(validEntries) };
}

/** Applies `changes`. A new unit brings its default increment, unless the lifter chose another. */
export function applySettingsChanges(settings, changes) {
  const hasDefaultIncrement = settings.increment === DEFAULT_INCREMENTS[settings.unit];
  const increment =
    changes.unit && hasDefaultIncrement ? DEFAULT_INCREMENTS[changes.unit] : settings.increment;
  return { ...settings, increment, ...changes };
}

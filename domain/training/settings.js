import { DEFAULT_INCREMENTS } from '../../constants/training';

export function createDefaultSettings(unit) {
  return {
    unit,
    increment: DEFAULT_INCREMENTS[unit],
    onboarded: false,
    /** 'system', 'light' or 'dark' */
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

/** Applies `changes`. A new unit brings its default increment, unless the lifter chose another. */
export function applySettingsChanges(settings, changes) {
  const hasDefaultIncrement = settings.increment === DEFAULT_INCREMENTS[settings.unit];
  const increment =
    changes.unit && hasDefaultIncrement ? DEFAULT_INCREMENTS[changes.unit] : settings.increment;
  return { ...settings, increment, ...changes };
}

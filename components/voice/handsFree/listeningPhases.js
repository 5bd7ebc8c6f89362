/** How each result of `selectListeningPhase` is shown. */
export const LISTENING_PHASES = {
  listening: { label: 'listening', icon: 'mic', tone: 'success' },
  speaking: { label: 'speaking', icon: 'volume-high', tone: 'accent' },
  paused: { label: 'paused', icon: 'pause', tone: 'warning' },
  blocked: { label: 'stopped', icon: 'mic-off', tone: 'danger' },
};

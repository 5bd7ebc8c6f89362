/** Why the app cannot listen, by the listening machine's `blockReason`, plus 'restricted'. */
export const BLOCK_MESSAGES = {
  permission: {
    icon: 'mic-off',
    title: 'Repcall can’t hear you',
    message:
      'Allow the microphone and speech recognition in Settings to log by voice. Your audio is never stored.',
    opensSettings: true,
  },
  restricted: {
    icon: 'lock-closed',
    title: 'Speech recognition is restricted',
    message:
      'Screen Time or your organization blocks it on this phone. Look under Content & Privacy Restrictions.',
  },
  offline: {
    icon: 'cloud-offline',
    title: 'Voice needs a connection',
    message: 'This phone can’t recognize speech offline. You can still add sets by hand.',
  },
  networkNotAllowed: { title: 'Offline speech isn’t available' },
  serviceUnavailable: {
    icon: 'mic-off',
    title: 'Speech recognition is off',
    message: 'Turn on dictation or voice typing in your phone’s settings, then try again.',
  },
  rateLimited: {
    icon: 'hourglass',
    title: 'Speech recognition is busy',
    message: 'Your phone’s speech service needs a break. Try again in a few minutes.',
  },
  failing: {
    icon: 'mic-off',
    title: 'The microphone isn’t responding',
    message: 'Another app or a call may be using it.',
  },
};

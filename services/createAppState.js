import { AppState } from 'react-native';

// iOS reports 'inactive' under a system prompt or Control Centre, while the app is still on screen.
const isForeground = (status) => status !== 'background';

export function createAppState() {
  return {
    isActive: () => isForeground(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'inactive') listener(isForeground(status));
      });
      return () => subscription.remove();
    },
  };
}

import { AccessibilityInfo } from 'react-native';

export function createScreenReader() {
  return {
    /** Moves the cursor of VoiceOver or TalkBack to `view`, the ref of a native view. */
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}

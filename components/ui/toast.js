import { toast } from '@backpackapp-io/react-native-toast';
import { AccessibilityInfo } from 'react-native';

import { UNDO_TIMEOUT_MS } from '../../constants/limits';

const MESSAGE_TIMEOUT_MS = 3000;
const ERROR_TIMEOUT_MS = 5000;

export function showToast(message) {
  AccessibilityInfo.announceForAccessibility(message);
  // With the message as its id, a repeated message replaces the earlier one.
  toast(message, { id: message, duration: MESSAGE_TIMEOUT_MS });
}

export function showErrorToast(message) {
  AccessibilityInfo.announceForAccessibility(message);
  toast.error(message, { id: message, duration: ERROR_TIMEOUT_MS });
}

/** Offers Undo for UNDO_TIMEOUT_MS. If `onUndo` rejects, an error shows and the offer stays. */
export function showUndoToast(message, onUndo) {
  AccessibilityInfo.announceForAccessibility(`${message}. Undo is available.`);
  toast(message, { duration: UNDO_TIMEOUT_MS, onPress: onUndo });
}

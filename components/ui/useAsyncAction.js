import { useRef, useState } from 'react';

import { showErrorToast } from './toast';

const SAVE_ERROR_MESSAGE = 'Couldn’t save. Free up some space on your phone and try again.';

/**
 * Returns `[runAction, isPending]`. `runAction` ignores calls while `action` is pending, shows
 * `errorMessage` if it rejects, and resolves to whether it succeeded.
 */
export function useAsyncAction(action, errorMessage = SAVE_ERROR_MESSAGE) {
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
      return true;
    } catch {
      showErrorToast(errorMessage);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}

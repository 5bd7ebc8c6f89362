import { useRef, useState } from 'react';

import { showErrorToast } from './toast';

function describeError(error) {
  return error.code === 'writeFailed'
    ? 'Couldn’t save. Free up some space on your phone and try again.'
    : 'That didn’t work. Try again.';
}

/**
 * Returns `[runAction, isPending]`. `runAction` ignores calls while `action` is pending, shows
 * an error (`errorMessage`, if given) when it rejects, and resolves to whether it succeeded.
 */
export function useAsyncAction(action, errorMessage) {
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
    } catch (error) {
      showErrorToast(errorMessage ?? describeError(error));
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}

/**
 * Runs `effect(value)` for the current value of `selector`, and again whenever it changes. Like a
 * React effect, it may return a cleanup function. Returns the function that stops watching.
 */
export function watchState(store, selector, effect) {
  let value = selector(store.getState());
  let cleanup = effect(value);

  const unsubscribe = store.subscribe(() => {
    // The listener's argument is outdated if an earlier listener has changed the state again.
    const nextValue = selector(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    cleanup?.();
    cleanup = effect(value);
  });

  return () => {
    unsubscribe();
    cleanup?.();
  };
}

/** Resolves as soon as `predicate(state)` is true. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
  });
}

/** Calls `callback` after `delayMs`, and returns the function that cancels it. */
export function startTimer(callback, delayMs) {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

const WAKE_LOCK_TAG = 'handsFree';

// Android rejects while the activity is being recreated. The screen then merely dims as usual.
function ignoreError() {}

export function createKeepAwake({ activateKeepAwakeAsync, deactivateKeepAwake }) {
  return {
    activate: () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreError),
    deactivate: () => deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreError),
  };
}

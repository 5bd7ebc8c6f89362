import { AUTO_CONFIRM_DELAY_MS } from '../../constants/limits';
import { selectAutoConfirmPreview } from './voiceSelectors';
import { startTimer, watchState } from './watchState';

// The lifter can object only while the sheet shows the preview, or while hands-free listens.
function canLifterObject({ mode, status, isSheetOpen, notice }) {
  if (mode === 'handsFree') return status === 'listening';
  return mode === null && isSheetOpen && notice === null;
}

/** Confirms a preview after 3 s in which the lifter could have objected. */
export function watchAutoConfirm({ store, services, actions, setVoice }) {
  const { clock, appState } = services;
  let countedPreview = null;
  let remainingMs = AUTO_CONFIRM_DELAY_MS;

  function runCountdown(preview) {
    if (preview !== countedPreview) remainingMs = AUTO_CONFIRM_DELAY_MS;
    countedPreview = preview;
    const endsAt = clock.now() + remainingMs;
    const cancelTimer = startTimer(actions.confirmPreview, remainingMs);
    setVoice({ countdown: { remainingMs, endsAt } });
    return () => {
      cancelTimer();
      remainingMs = Math.max(0, endsAt - clock.now());
      setVoice({ countdown: null });
    };
  }

  const cleanups = [
    watchState(
      store,
      (state) => (canLifterObject(state.voice) ? selectAutoConfirmPreview(state) : null),
      (preview) => (preview ? runCountdown(preview) : undefined),
    ),
    // After a call or the background, the lifter's attention is elsewhere.
    watchState(
      store,
      (state) => state.voice.status === 'suspended',
      (isSuspended) => (isSuspended ? actions.cancelAutoConfirm() : undefined),
    ),
    appState.subscribe((isActive) => !isActive && actions.cancelAutoConfirm()),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}

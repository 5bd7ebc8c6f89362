import { isPending } from '../../domain/dialogue/preview';
import { formatBlockedReply } from '../../domain/dialogue/readBack';
import { selectHasHandsFreeEngine } from './handsFreeSelectors';
import { NO_DIALOGUE } from './voiceState';
import { watchState } from './watchState';

const PERMISSION_NOTICE_CODES = ['permission', 'restricted'];

/** Starts and stops the two listening modes. */
export function createListeningActions(session) {
  const { store, services, actions, getVoice, setVoice, dispatch, sendReply } = session;
  const { speech, appState, network } = services;

  // A native check that fails must not prevent a start, which then reports the actual error.
  async function requestSpeechPermission() {
    try {
      const permission = await speech.getPermission();
      return permission === 'askable' ? await speech.requestPermission() : permission;
    } catch {
      return 'unknown';
    }
  }

  async function refreshSpeechCapabilities() {
    const capabilities = await speech.getCapabilities();
    setVoice({ capabilities });
    return capabilities;
  }

  function showNotice(code) {
    setVoice({ mode: null, isSheetOpen: true, notice: { code } });
  }

  /** Enables the machine for `mode`, and resolves to whether it did. */
  async function enableListening(mode) {
    const permission = await requestSpeechPermission();
    const { isOnDeviceAvailable } = await refreshSpeechCapabilities();
    if (getVoice().mode !== mode) return false;

    if (permission !== 'granted' && permission !== 'unknown') {
      dispatch({ type: 'disable' });
      showNotice(permission === 'restricted' ? 'restricted' : 'permission');
      return false;
    }
    const canUseNetwork = mode === 'tap' || store.getState().settings.networkHandsFree;
    dispatch({ type: 'enable', mode, canUseOnDevice: isOnDeviceAvailable, canUseNetwork });
    return true;
  }

  /** Opens the sheet and listens for one utterance, which may correct the open preview. */
  async function startTapToTalk() {
    if (getVoice().mode !== null) return;
    actions.refreshTime();
    actions.cancelAutoConfirm();
    setVoice({ mode: 'tap', isSheetOpen: true, notice: null, liveTranscript: '' });
    await enableListening('tap');
  }

  /** Stops listening without a result. The sheet returns to its preview, or closes. */
  function cancelTapToTalk() {
    if (getVoice().mode !== 'tap') return;
    dispatch({ type: 'disable' });
    setVoice({ mode: null, isSheetOpen: getVoice().preview !== null, isFinishPending: false });
  }

  /** The sheet returns to its preview, or closes. */
  function closeVoiceNotice() {
    if (getVoice().notice === null) return;
    cancelTapToTalk();
    setVoice({ notice: null, isFinishPending: false, isSheetOpen: getVoice().preview !== null });
  }

  function cancelSpokenFinish() {
    closeVoiceNotice();
    setVoice({ isFinishPending: false });
  }

  /** Resolves to what hands-free needs before it starts: 'support', 'introduction' or null. */
  async function findHandsFreeRequirement() {
    const { supportsHandsFree } = await refreshSpeechCapabilities();
    if (!supportsHandsFree) return 'support';
    const state = store.getState();
    const isReady = state.settings.handsFreeIntroSeen && selectHasHandsFreeEngine(state);
    return isReady ? null : 'introduction';
  }

  /** Resolves to whether listening has started. */
  async function startHandsFree() {
    if (getVoice().mode !== null || getVoice().isSheetOpen) return false;
    actions.refreshTime();
    setVoice({ ...NO_DIALOGUE, mode: 'handsFree' });
    return enableListening('handsFree');
  }

  /**
   * `announcement` tells a lifter who is not looking at the phone that listening has ended. A set
   * that is still pending moves to the sheet, where a tap can save it.
   */
  function stopHandsFree(announcement) {
    const { mode, preview, isSaving } = getVoice();
    if (mode !== 'handsFree') return;

    const unsavedPreview = isPending(preview) && !isSaving ? { ...preview, isExpired: true } : null;
    dispatch({ type: 'disable' });
    if (announcement) {
      const text = unsavedPreview ? `${announcement} Your last set isn’t saved.` : announcement;
      sendReply({ text, isEssential: true });
    }
    const isSheetOpen = unsavedPreview !== null;
    setVoice({ ...NO_DIALOGUE, mode: null, preview: unsavedPreview, isSheetOpen });
  }

  async function retryHandsFree() {
    const { mode, blockReason } = getVoice();
    if (mode !== 'handsFree' || blockReason === null) return;
    await enableListening('handsFree');
  }

  /** Resolves to whether the model is installed; Android may also defer the download. */
  async function downloadOfflineModel() {
    await speech.downloadOfflineModel();
    const { isOnDeviceAvailable } = await refreshSpeechCapabilities();
    await retryHandsFree();
    return isOnDeviceAvailable;
  }

  function handleBlocked(blockReason) {
    if (getVoice().mode === 'handsFree') {
      sendReply({
        text: formatBlockedReply(blockReason),
        haptic: 'playWarning',
        isEssential: true,
      });
      return;
    }
    dispatch({ type: 'disable' });
    showNotice(blockReason);
  }

  function announceRecovery() {
    sendReply({ text: 'Listening again.', isEssential: true });
  }

  async function handleConnection() {
    if (getVoice().blockReason !== 'offline') return;
    await retryHandsFree();
    if (getVoice().blockReason === null) announceRecovery();
  }

  // The lifter may be returning from the system's settings.
  async function handleForeground() {
    await refreshSpeechCapabilities();
    await retryHandsFree();
    const awaitsPermission = PERMISSION_NOTICE_CODES.includes(getVoice().notice?.code);
    if (awaitsPermission && (await speech.getPermission()) === 'granted') await startTapToTalk();
  }

  function applyNetworkConsent() {
    if (getVoice().mode === 'handsFree') enableListening('handsFree');
  }

  function start() {
    refreshSpeechCapabilities();
    const cleanups = [
      appState.subscribe((isActive) => isActive && handleForeground()),
      watchState(store, (state) => state.settings.networkHandsFree, applyNetworkConsent),
      network.subscribe((isOnline) => isOnline && handleConnection()),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  return {
    actions: {
      requestSpeechPermission,
      startTapToTalk,
      cancelTapToTalk,
      closeVoiceNotice,
      cancelSpokenFinish,
      finishUtterance: () => dispatch({ type: 'finishUtterance' }),
      findHandsFreeRequirement,
      startHandsFree,
      stopHandsFree,
      retryHandsFree,
      setHandsFreePaused: (isPaused) => dispatch({ type: 'setPaused', isPaused }),
      downloadOfflineModel,
    },
    handleBlocked,
    announceRecovery,
    start,
  };
}

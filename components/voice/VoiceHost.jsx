import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOverlay, useOverlayState } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectIsHandsFreeOn, selectVoiceField } from '../../store/voice/voiceSelectors';
import { showToast, showUndoToast } from '../ui/toast';
import { HandsFreeIntroSheet } from './handsFree/HandsFreeIntroSheet';
import { PhraseExamplesSheet } from './PhraseExamplesSheet';
import { VoiceSheet } from './sheet/VoiceSheet';

const SHEETS_THAT_KEEP_LISTENING = [HandsFreeIntroSheet, PhraseExamplesSheet];

function useVoiceSheet() {
  const { openSheet, closeSheet } = useOverlay();
  const isSheetOpen = useAppState(selectVoiceField, 'isSheetOpen');

  useEffect(() => {
    if (!isSheetOpen) return undefined;
    openSheet(VoiceSheet);
    return () => closeSheet(VoiceSheet);
  }, [isSheetOpen, openSheet, closeSheet]);
}

// iOS suppresses haptics while the microphone is open, and the sheets' steppers depend on them.
function usePauseUnderSheets() {
  const { setHandsFreePaused } = useActions();
  const isHandsFreeOn = useAppState(selectIsHandsFreeOn);
  const isCovered = useOverlayState().sheets.some(
    ({ Component, isClosing }) => !isClosing && !SHEETS_THAT_KEEP_LISTENING.includes(Component),
  );

  useEffect(() => {
    if (isHandsFreeOn) setHandsFreePaused(isCovered);
  }, [isHandsFreeOn, isCovered, setHandsFreePaused]);
}

function useVoiceOutcome() {
  const navigation = useNavigation();
  const { clearVoiceOutcome } = useActions();
  const outcome = useAppState(selectVoiceField, 'outcome');

  useEffect(() => {
    if (!outcome) return;
    clearVoiceOutcome();
    if (outcome.type === 'workoutFinished') {
      navigation.navigate('WorkoutSummary', { workoutId: outcome.workoutId });
    } else if (outcome.onUndo) showUndoToast(outcome.text, outcome.onUndo);
    else showToast(outcome.text);
  }, [outcome, navigation, clearVoiceOutcome]);
}

/** Turns the voice state into sheets, toasts and navigation, whichever screen is showing. */
export function VoiceHost() {
  useVoiceSheet();
  usePauseUnderSheets();
  useVoiceOutcome();
  return null;
}

import { useState } from 'react';

import { useAppState } from '../../../context/StoreContext';
import { selectVoiceSheetView } from '../../../store/voice/previewSelectors';
import { ListeningView } from './ListeningView';
import { NoticeView } from './NoticeView';
import { PreviewView } from './PreviewView';

/** Opened and closed by VoiceHost, following the voice state. */
export function VoiceSheet() {
  const currentView = useAppState(selectVoiceSheetView);
  // The last view stays while the sheet saves and slides out.
  const [view, setView] = useState(currentView);
  if (currentView && currentView !== view) setView(currentView);

  if (view?.notice) return <NoticeView notice={view.notice} />;
  if (view?.preview) return <PreviewView preview={view.preview} />;
  return <ListeningView />;
}

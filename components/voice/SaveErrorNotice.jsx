import { useAppState } from '../../context/StoreContext';
import { selectVoiceField } from '../../store/voice/voiceSelectors';
import { Notice } from '../ui/Notice';

export function SaveErrorNotice() {
  if (!useAppState(selectVoiceField, 'hasSaveFailed')) return null;
  return (
    <Notice
      tone="danger"
      message="Couldn’t save. Free up some space on your phone and try again."
    />
  );
}

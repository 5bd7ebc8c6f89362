import { useOverlay } from '../../context/OverlayContext';
import { useAppState } from '../../context/StoreContext';
import { selectVoiceField } from '../../store/voice/voiceSelectors';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PhraseExamplesSheet } from './PhraseExamplesSheet';
import { OfflineModelRow, VoiceSwitchRow } from './VoiceSettingRows';

export function VoiceSettingsSection() {
  const { openSheet } = useOverlay();
  const capabilities = useAppState(selectVoiceField, 'capabilities');

  return (
    <ListGroup label="Voice">
      <VoiceSwitchRow name="autoConfirm" />
      {capabilities.supportsHandsFree && <VoiceSwitchRow name="readBack" />}
      {capabilities.supportsEarbudMicrophone && <VoiceSwitchRow name="earbudMicrophone" />}
      {capabilities.supportsHandsFree && <VoiceSwitchRow name="networkHandsFree" />}
      {capabilities.canDownloadModel && <OfflineModelRow />}
      <ListRow
        icon="chatbubble-ellipses-outline"
        title="What can I say?"
        onPress={() => openSheet(PhraseExamplesSheet)}
      />
    </ListGroup>
  );
}

import { ActivityIndicator } from 'react-native';

import { useActions, useAppState } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

const SWITCHES = {
  autoConfirm: {
    icon: 'checkmark-done-outline',
    title: 'Auto-confirm',
    subtitle: 'Saves a clear set after 3\u00a0seconds',
  },
  readBack: {
    icon: 'volume-high-outline',
    title: 'Read sets back',
    subtitle: 'In hands-free. Questions and alerts are always spoken',
  },
  earbudMicrophone: {
    icon: 'headset-outline',
    title: 'Use earbud microphone',
    subtitle: 'Music drops to call quality while Repcall listens',
  },
  networkHandsFree: {
    icon: 'globe-outline',
    title: 'Hands-free over the internet',
    subtitle: 'Without offline speech, all audio goes to your phone’s speech service',
  },
};

/** The switch for the boolean setting `name`, a key of SWITCHES. */
export function VoiceSwitchRow({ name }) {
  const { updateSettings } = useActions();
  const value = useAppState(selectSettings)[name];
  const [saveValue] = useAsyncAction((nextValue) => updateSettings({ [name]: nextValue }));
  return <SwitchRow {...SWITCHES[name]} value={value} onChange={saveValue} />;
}

export function OfflineModelRow() {
  const { colors } = useTheme();
  const { downloadOfflineModel } = useActions();
  const [downloadModel, isDownloading] = useAsyncAction(async () => {
    const isInstalled = await downloadOfflineModel();
    showToast(isInstalled ? 'Offline speech is ready' : 'Android will finish the download');
  }, 'Couldn’t download offline speech. Check your connection and try again.');

  return (
    <ListRow
      icon="cloud-download-outline"
      title="Download offline speech"
      subtitle="Log by voice in a gym with no signal"
      aria-label="Download offline speech"
      aria-busy={isDownloading}
      trailing={isDownloading && <ActivityIndicator color={colors.accent} />}
      onPress={downloadModel}
    />
  );
}

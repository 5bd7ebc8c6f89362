import { useNavigation } from '@react-navigation/native';

import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectIsHandsFreeOn } from '../../store/voice/voiceSelectors';
import { DockButton } from '../ui/DockButton';
import { HandsFreeIntroSheet } from './handsFree/HandsFreeIntroSheet';

export function HandsFreeButton() {
  const navigation = useNavigation();
  const { openSheet, showDialog } = useOverlay();
  const { findHandsFreeRequirement, startHandsFree, startTapToTalk } = useActions();
  const isOn = useAppState(selectIsHandsFreeOn);

  async function startListening() {
    if (await startHandsFree()) navigation.navigate('HandsFree');
  }

  function explainMissingSupport() {
    showDialog({
      icon: 'headset',
      title: 'Hands-free needs Android 13',
      message:
        'This phone can’t keep listening between sets. You can still tap the microphone and say each set.',
      actions: [{ label: 'Say a set', onPress: startTapToTalk }],
      cancelLabel: 'Not now',
    });
  }

  async function handlePress() {
    if (isOn) return navigation.navigate('HandsFree');

    const requirement = await findHandsFreeRequirement();
    if (requirement === 'support') explainMissingSupport();
    else if (requirement === 'introduction')
      openSheet(HandsFreeIntroSheet, { onStart: startListening });
    else await startListening();
  }

  return (
    <DockButton icon="headset-outline" label="Hands-free" isActive={isOn} onPress={handlePress} />
  );
}

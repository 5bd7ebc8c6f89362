import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RADII } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { selectIsHandsFreeOn } from '../../store/voice/voiceSelectors';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUTTON_SIZE = 80;
const HALO_WIDTH = 7;

export function MicButton() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { startTapToTalk } = useActions();
  const isHandsFreeOn = useAppState(selectIsHandsFreeOn);

  function handlePress() {
    haptics.playImpact();
    if (isHandsFreeOn) navigation.navigate('HandsFree');
    else startTapToTalk();
  }

  return (
    <Touchable aria-label="Log by voice" onPress={handlePress} style={styles.halo}>
      <View style={styles.button}>
        <Icon name="mic" size={36} color="onAccent" />
      </View>
    </Touchable>
  );
}

function createStyles({ colors }) {
  return {
    halo: { padding: HALO_WIDTH, borderRadius: RADII.full, backgroundColor: colors.accentTint },
    button: {
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.accent,
    },
  };
}

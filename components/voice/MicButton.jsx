import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RADII } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { selectIsHandsFreeOn } from '../../store/voice/voiceSelectors';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useIsShortScreen } from './useIsShortScreen';

const REGULAR_SIZES = { button: 80, halo: 7, icon: 36 };
const COMPACT_SIZES = { button: 64, halo: 5, icon: 30 };

export function MicButton() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { startTapToTalk } = useActions();
  const isHandsFreeOn = useAppState(selectIsHandsFreeOn);
  const sizes = useIsShortScreen() ? COMPACT_SIZES : REGULAR_SIZES;

  function handlePress() {
    haptics.playImpact();
    if (isHandsFreeOn) navigation.navigate('HandsFree');
    else startTapToTalk();
  }

  return (
    <Touchable
      aria-label="Log by voice"
      onPress={handlePress}
      style={[styles.halo, { padding: sizes.halo }]}
    >
      <View style={[styles.button, { width: sizes.button, height: sizes.button }]}>
        <Icon name="mic" size={sizes.icon} color="onAccent" />
      </View>
    </Touchable>
  );
}

function createStyles({ colors }) {
  return {
    halo: { borderRadius: RADII.full, backgroundColor: colors.accentTint },
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.accent,
    },
  };
}

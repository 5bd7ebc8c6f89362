import { useEffect } from 'react';

import { Screen } from '../../components/ui/Screen';
import { HandsFreeFooter } from '../../components/voice/handsFree/HandsFreeFooter';
import { HandsFreeHeader } from '../../components/voice/handsFree/HandsFreeHeader';
import { HandsFreeStage } from '../../components/voice/handsFree/HandsFreeStage';
import { useAppState } from '../../context/StoreContext';
import { selectIsHandsFreeOn } from '../../store/voice/voiceSelectors';

export function HandsFreeScreen({ navigation }) {
  const isHandsFreeOn = useAppState(selectIsHandsFreeOn);

  useEffect(() => {
    if (!isHandsFreeOn && navigation.isFocused()) navigation.goBack();
  }, [isHandsFreeOn, navigation]);

  return (
    <Screen
      header={<HandsFreeHeader onMinimize={() => navigation.goBack()} />}
      footer={<HandsFreeFooter />}
    >
      <HandsFreeStage />
    </Screen>
  );
}

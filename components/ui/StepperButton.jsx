import { useEffect, useEffectEvent, useState } from 'react';

import { RADII } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 110;

/** Calls `onStep` once per tap, and repeatedly while the button is held. */
export function StepperButton({ icon, label, onStep }) {
  const styles = useStyles(createStyles);
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating() {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

function createStyles({ colors }) {
  return {
    button: {
      width: 50,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
      backgroundColor: colors.controlRaised,
    },
  };
}

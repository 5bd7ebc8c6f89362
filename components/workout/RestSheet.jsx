import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectRestEndsAt, selectRestStartedAt } from '../../store/rest/restSelectors';
import { formatTimer } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useCountdown } from './useCountdown';

const ADJUSTMENT_SECONDS = 15;

/** Adjusts or skips the current rest, and closes when it ends. */
export function RestSheet({ onClose }) {
  const { adjustRest, skipRest } = useActions();
  const { haptics } = useServices();
  const startedAt = useAppState(selectRestStartedAt);
  const endsAt = useAppState(selectRestEndsAt) ?? 0;
  const remainingMs = useCountdown(endsAt);
  const isOver = remainingMs <= 0;

  useEffect(() => {
    if (isOver) onClose();
  }, [isOver, onClose]);

  function changeRest(seconds) {
    haptics.playSelection();
    adjustRest(seconds);
  }

  return (
    <Sheet footer={<Button label="Skip rest" icon="play-skip-forward" onPress={skipRest} />}>
      <Text role="heading" variant="overline" color="accent" align="center">
        Rest
      </Text>
      <Text role="timer" variant="display" align="center" isTabular>
        {formatTimer(remainingMs)}
      </Text>
      <ProgressBar progress={isOver ? 0 : remainingMs / (endsAt - startedAt)} />
      <ButtonRow>
        <Button
          label={`− ${ADJUSTMENT_SECONDS} s`}
          aria-label={`Rest ${ADJUSTMENT_SECONDS} seconds less`}
          variant="secondary"
          onPress={() => changeRest(-ADJUSTMENT_SECONDS)}
        />
        <Button
          label={`+ ${ADJUSTMENT_SECONDS} s`}
          aria-label={`Rest ${ADJUSTMENT_SECONDS} seconds more`}
          variant="secondary"
          onPress={() => changeRest(ADJUSTMENT_SECONDS)}
        />
      </ButtonRow>
    </Sheet>
  );
}

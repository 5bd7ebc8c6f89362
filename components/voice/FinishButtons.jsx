import { useActions } from '../../context/StoreContext';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Answers the question that follows a spoken "finish workout". */
export function FinishButtons() {
  const { cancelSpokenFinish, confirmSpokenFinish } = useActions();
  const [finishWorkout, isFinishing] = useAsyncAction(confirmSpokenFinish);

  return (
    <ButtonRow>
      <Button label="Not yet" variant="secondary" onPress={cancelSpokenFinish} />
      <Button label="Finish" onPress={finishWorkout} isLoading={isFinishing} />
    </ButtonRow>
  );
}

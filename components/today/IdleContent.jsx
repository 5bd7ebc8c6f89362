import { useServices } from '../../context/ServicesContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectResumableWorkoutLog } from '../../store/workouts/workoutSelectors';
import { Button } from '../ui/Button';
import { useAsyncAction } from '../ui/useAsyncAction';
import { LibraryTiles } from './LibraryTiles';
import { ResumeCard } from './ResumeCard';
import { VoiceHint } from './VoiceHint';
import { WeekStrip } from './WeekStrip';

export function IdleContent() {
  const { startWorkout } = useActions();
  const { haptics } = useServices();
  const resumableLog = useAppState(selectResumableWorkoutLog);
  const [startEmptyWorkout] = useAsyncAction(async () => {
    await startWorkout();
    haptics.playImpact();
  });

  return (
    <>
      <WeekStrip />
      {resumableLog && <ResumeCard workoutLog={resumableLog} />}
      <Button label="Start workout" icon="play" onPress={startEmptyWorkout} />
      <LibraryTiles />
      {!resumableLog && <VoiceHint label="Or just say it" />}
    </>
  );
}

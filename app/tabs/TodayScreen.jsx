import { ActiveContent } from '../../components/today/ActiveContent';
import { ActiveHeader } from '../../components/today/ActiveHeader';
import { IdleContent } from '../../components/today/IdleContent';
import { IdleHeader } from '../../components/today/IdleHeader';
import { LoggingDock } from '../../components/today/LoggingDock';
import { TodayNotices } from '../../components/today/TodayNotices';
import { Screen } from '../../components/ui/Screen';
import { useScrollIntoView } from '../../components/ui/useScrollIntoView';
import { HandsFreeBar } from '../../components/voice/HandsFreeBar';
import { useAppState } from '../../context/StoreContext';
import { selectActiveWorkoutLog } from '../../store/workouts/workoutSelectors';

export function TodayScreen() {
  const workoutLog = useAppState(selectActiveWorkoutLog);
  const { screenProps, scrollIntoView } = useScrollIntoView(workoutLog?.workout.id);

  const header = (
    <>
      {workoutLog ? <ActiveHeader workoutLog={workoutLog} /> : <IdleHeader />}
      <HandsFreeBar />
    </>
  );

  return (
    <Screen header={header} footer={<LoggingDock />} {...screenProps}>
      <TodayNotices />
      {workoutLog ? <ActiveContent onSetAdded={scrollIntoView} /> : <IdleContent />}
    </Screen>
  );
}

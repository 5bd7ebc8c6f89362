import { usePremiumGate } from '../../components/premium/usePremiumGate';
import { RoutineCard } from '../../components/routine/RoutineCard';
import { useRoutineMenu } from '../../components/routine/useRoutineMenu';
import { useStartRoutine } from '../../components/routine/useStartRoutine';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppState } from '../../context/StoreContext';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { selectRoutineSummaries } from '../../store/routines/routineSelectors';
import { formatCount } from '../../utils/formatNumber';

export function RoutinesScreen({ navigation }) {
  const summaries = useAppState(selectRoutineSummaries);
  const isPremium = useAppState(selectIsPremium);
  const requirePremium = usePremiumGate();
  const startRoutine = useStartRoutine();
  const openRoutineMenu = useRoutineMenu();

  const hasRoutines = summaries.length > 0;
  const openEditor = (routineId) => navigation.navigate('RoutineEditor', { routineId });

  function renderContent() {
    if (!isPremium) {
      return (
        <EmptyState
          icon="lock-closed"
          title="Routines need Premium"
          message={
            hasRoutines
              ? 'Yours are still saved. Subscribe to train from them again.'
              : 'Plan your exercises once and start them with a tap.'
          }
          actionLabel="See Premium"
          onAction={() => requirePremium('routines')}
        />
      );
    }
    if (!hasRoutines) {
      return (
        <EmptyState
          icon="list"
          title="No routines yet"
          message="Plan your exercises once. After that, “185 for 8” is all you need to say."
          actionLabel="New routine"
          onAction={() => openEditor()}
        />
      );
    }
    return summaries.map((summary) => (
      <RoutineCard
        key={summary.routine.id}
        summary={summary}
        onStart={() => startRoutine(summary.routine)}
        onEdit={() => openEditor(summary.routine.id)}
        onOpenMenu={() => openRoutineMenu(summary.routine)}
      />
    ));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          compactTitle="Routines"
          onBack={navigation.goBack}
          actions={
            isPremium &&
            hasRoutines && (
              <IconButton icon="add" label="New routine" onPress={() => openEditor()} />
            )
          }
        />
      }
    >
      <ScreenHeader
        overline={hasRoutines ? formatCount(summaries.length, 'routine') : 'Plan your training'}
        title="Routines"
      />
      {renderContent()}
    </Screen>
  );
}

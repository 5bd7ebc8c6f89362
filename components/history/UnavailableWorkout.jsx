import { useNavigation } from '@react-navigation/native';

import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { usePremiumGate } from '../premium/usePremiumGate';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Explains why a workout cannot be shown. `access` is 'loading', 'locked' or 'missing'. */
export function UnavailableWorkout({ access }) {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      {access === 'loading' && <LoadingState message="Loading your workout…" />}
      {access === 'locked' && (
        <EmptyState
          icon="lock-closed"
          title="This workout needs Premium"
          message={`It’s more than ${FREE_HISTORY_DAY_COUNT} days old. Every set is still saved.`}
          actionLabel="See Premium"
          onAction={() => requirePremium('history')}
        />
      )}
      {access === 'missing' && (
        <EmptyState
          icon="trash-outline"
          title="This workout was deleted"
          message="It’s no longer in your log."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
}

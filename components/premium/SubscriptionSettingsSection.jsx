import { ActivityIndicator } from 'react-native';

import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { useAppState } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { selectSubscription } from '../../store/premium/premiumSelectors';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PurchaseNotice } from './PurchaseNotice';
import { usePremiumGate } from './usePremiumGate';
import { usePurchaseFlow } from './usePurchaseFlow';
import { useSubscriptionManagement } from './useSubscriptionManagement';

function FreePlanSection() {
  const { colors } = useTheme();
  const requirePremium = usePremiumGate();
  const { operation, outcome, restorePurchases } = usePurchaseFlow();

  return (
    <>
      <ListGroup label="Subscription">
        <ListRow
          icon="sparkles-outline"
          title="Get Premium"
          subtitle={`The free plan shows your last ${FREE_HISTORY_DAY_COUNT} days`}
          onPress={() => requirePremium()}
        />
        <ListRow
          icon="refresh"
          title="Restore purchases"
          hasChevron={false}
          aria-busy={operation !== null}
          trailing={operation && <ActivityIndicator color={colors.accent} />}
          onPress={restorePurchases}
        />
      </ListGroup>
      <PurchaseNotice outcome={outcome} />
    </>
  );
}

function SubscriberSection({ subscription: { source, planName, status } }) {
  const openManagement = useSubscriptionManagement();
  const isManagedHere = source === 'store';

  return (
    <ListGroup
      label="Subscription"
      footer={!isManagedHere && 'Change or cancel it in the store where you subscribed.'}
    >
      <ListRow icon="sparkles-outline" title={`Premium · ${planName}`} subtitle={status} />
      {isManagedHere && (
        <ListRow icon="card-outline" title="Manage subscription" onPress={openManagement} />
      )}
    </ListGroup>
  );
}

export function SubscriptionSettingsSection() {
  const subscription = useAppState(selectSubscription);
  return subscription ? <SubscriberSection subscription={subscription} /> : <FreePlanSection />;
}

import { useEffect, useState } from 'react';

import { toLocalTime, toTimestamp } from '../../utils/calendar';
import { capitalize } from '../../utils/formatText';
import {
  PanelButton,
  PanelInput,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
} from './PanelParts';

const PURCHASE_OUTCOMES = ['success', 'cancel', 'pending', 'error'];
const SLOW_RESPONSE_DELAY_MS = 4000;

function useSandboxState(controls) {
  const [state, setState] = useState(null);
  useEffect(() => {
    controls.getState().then(setState);
    return controls.watchState(setState);
  }, [controls]);
  return state;
}

function SubscriptionControls({ controls, subscription }) {
  const [expiryText, setExpiryText] = useState('');
  const typedExpiry = toTimestamp(expiryText);

  function applyExpiry() {
    if (!Number.isNaN(typedExpiry)) controls.changeSubscription({ expiresAt: typedExpiry });
  }

  return (
    <>
      <PanelRow>
        <PanelButton label="Expire now" onPress={() => controls.expireSubscription()} />
        {subscription.state === 'active' ? (
          <PanelButton
            label="Put on hold"
            onPress={() => controls.changeSubscription({ state: 'suspended' })}
          />
        ) : (
          <PanelButton label="Approve payment" onPress={() => controls.completePendingPurchase()} />
        )}
      </PanelRow>
      <PanelRow>
        <PanelInput
          label="Expiry (YYYY-MM-DD HH:mm)"
          value={expiryText}
          onChangeText={setExpiryText}
          onSubmitEditing={applyExpiry}
        />
        <PanelButton label="Apply expiry" onPress={applyExpiry} />
      </PanelRow>
    </>
  );
}

export function BillingControls({ services }) {
  const { controls } = services.billing;
  const state = useSandboxState(controls);
  if (!state) return null;
  const { purchaseOutcome, isStoreAvailable, responseDelayMs, subscription } = state;

  return (
    <PanelSection title="Sandbox store">
      <PanelText>The next purchase ends in:</PanelText>
      <PanelRow>
        {PURCHASE_OUTCOMES.map((outcome) => (
          <PanelButton
            key={outcome}
            label={`${capitalize(outcome)} outcome`}
            isSelected={outcome === purchaseOutcome}
            onPress={() => controls.configure({ purchaseOutcome: outcome })}
          />
        ))}
      </PanelRow>
      <PanelRow>
        <PanelSwitch
          label="Slow store"
          value={responseDelayMs > 0}
          onValueChange={(isSlow) =>
            controls.configure({ responseDelayMs: isSlow ? SLOW_RESPONSE_DELAY_MS : 0 })
          }
        />
        <PanelSwitch
          label="Store down"
          value={!isStoreAvailable}
          onValueChange={(isDown) => controls.configure({ isStoreAvailable: !isDown })}
        />
      </PanelRow>
      <PanelRow>
        <PanelButton label="Subscribe" onPress={() => controls.subscribe()} />
        <PanelButton
          label="Subscribe on another phone"
          onPress={() => controls.subscribe({ isOnDevice: false })}
        />
      </PanelRow>
      {subscription && (
        <>
          <PanelText>
            {capitalize(subscription.plan)}, {subscription.state} until{' '}
            {toLocalTime(subscription.expiresAt)}
          </PanelText>
          <SubscriptionControls controls={controls} subscription={subscription} />
        </>
      )}
    </PanelSection>
  );
}

import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BenefitList } from '../../components/premium/BenefitList';
import { formatPlanPrice } from '../../components/premium/formatPlanPrice';
import { PaywallHeadline } from '../../components/premium/PaywallHeadline';
import { PlanPicker } from '../../components/premium/PlanPicker';
import { PurchaseNotice } from '../../components/premium/PurchaseNotice';
import { useLegalDocuments } from '../../components/premium/useLegalDocuments';
import { usePaywallExit } from '../../components/premium/usePaywallExit';
import { usePlans } from '../../components/premium/usePlans';
import { usePurchaseFlow } from '../../components/premium/usePurchaseFlow';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { CompactTitle } from '../../components/ui/CompactTitle';

// The store already holds a subscription in these states, so Buy would only add a second one.
const BLOCKING_OUTCOMES = ['pending', 'suspended'];
// Below this height the benefits would push the plans off the screen, so they come last.
const MIN_REGULAR_HEIGHT = 760;

export function PaywallScreen({ navigation, route }) {
  const { billing } = useServices();
  const { plans, errorCode, reloadPlans } = usePlans();
  const { operation, outcome, buyPlan, restorePurchases } = usePurchaseFlow();
  const openLegalDocument = useLegalDocuments();
  const [chosenPlan, setChosenPlan] = useState(null);
  const { height, fontScale } = useWindowDimensions();
  const scrollRef = useRef(null);
  const plansOffsetRef = useRef(0);
  usePaywallExit();

  const feature = route.params?.feature;
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const offer = plans?.find(({ plan }) => plan === chosenPlan) ?? plans?.[0];
  const isBlocked = BLOCKING_OUTCOMES.includes(outcome);
  const arePlansShown = !errorCode && !isBlocked;

  function storePlansOffset({ nativeEvent }) {
    plansOffsetRef.current = nativeEvent.layout.y - SPACING.sm;
  }

  // A notice in the footer shortens the scroll view, which would hide the last plans.
  function revealPlans() {
    if (outcome && arePlansShown)
      scrollRef.current?.scrollTo({ y: plansOffsetRef.current, animated: false });
  }

  function getMainButtonProps() {
    if (isBlocked) {
      return { label: 'Back to training', variant: 'secondary', onPress: navigation.goBack };
    }
    if (errorCode) return { label: 'Try again', onPress: reloadPlans };
    if (!offer) return { label: 'Getting prices', variant: 'secondary', isLoading: true };
    if (operation === 'purchase') return { label: 'Waiting for the store', isLoading: true };
    return {
      label: `Buy for ${formatPlanPrice(offer)}`,
      disabled: operation !== null,
      onPress: () => buyPlan(offer.plan),
    };
  }

  const footer = (
    <>
      <PurchaseNotice outcome={outcome ?? errorCode} />
      <Button {...getMainButtonProps()} />
      <View>
        <Text variant="footnote" color="muted" align="center" maxFontSizeMultiplier={1.3}>
          {`Auto-renews until you cancel in ${billing.storeName}.\nLogging is free without a subscription.`}
        </Text>
        <View style={styles.links}>
          <Button
            label="Restore"
            variant="text"
            isLoading={operation === 'restore'}
            disabled={operation === 'purchase'}
            onPress={restorePurchases}
          />
          <Button label="Terms" variant="text" onPress={() => openLegalDocument('terms')} />
          <Button label="Privacy" variant="text" onPress={() => openLegalDocument('privacy')} />
        </View>
      </View>
    </>
  );

  return (
    <Screen
      header={
        <View style={styles.header}>
          <CompactTitle title="Repcall Premium" />
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </View>
      }
      footer={footer}
      scrollRef={scrollRef}
      scrollProps={{ onLayout: revealPlans }}
    >
      <PaywallHeadline feature={feature} />
      {!isCompact && <BenefitList feature={feature} />}
      {arePlansShown && (
        <View onLayout={storePlansOffset}>
          <PlanPicker
            offers={plans}
            selectedPlan={offer?.plan}
            disabled={operation !== null}
            onChange={setChosenPlan}
          />
        </View>
      )}
      {isCompact && <BenefitList feature={feature} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
});

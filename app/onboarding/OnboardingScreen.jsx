import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PermissionStep } from '../../components/onboarding/PermissionStep';
import { StepDots } from '../../components/onboarding/StepDots';
import { UnitStep } from '../../components/onboarding/UnitStep';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useAsyncAction } from '../../components/ui/useAsyncAction';
import { useBackButton } from '../../components/ui/useBackButton';
import { SIZES, SPACING } from '../../constants/tokens';
import { useActions, useAppState } from '../../context/StoreContext';
import { selectUnit } from '../../store/settings/settingsSelectors';

export function OnboardingScreen() {
  const { requestSpeechPermission, updateSettings } = useActions();
  const [unit, setUnit] = useState(useAppState(selectUnit));
  const [isPermissionStep, setIsPermissionStep] = useState(false);

  // The answer does not matter here: after a refusal the mic button explains what to do.
  const [finishOnboarding, isFinishing] = useAsyncAction(async () => {
    await requestSpeechPermission();
    await updateSettings({ unit, onboarded: true });
  });

  const showUnitStep = () => setIsPermissionStep(false);
  useBackButton(isPermissionStep, showUnitStep);

  const header = (
    <View style={styles.header}>
      {isPermissionStep && (
        <IconButton icon="chevron-back" label="Back" onPress={showUnitStep} style={styles.back} />
      )}
      <StepDots stepCount={2} stepIndex={isPermissionStep ? 1 : 0} />
    </View>
  );
  const continueButton = (
    <Button
      label="Continue"
      icon={isPermissionStep ? 'mic' : undefined}
      isLoading={isFinishing}
      onPress={isPermissionStep ? finishOnboarding : () => setIsPermissionStep(true)}
      style={styles.button}
    />
  );

  return (
    <Screen header={header} footer={continueButton} contentStyle={styles.content}>
      {isPermissionStep ? (
        <PermissionStep unit={unit} />
      ) : (
        <UnitStep unit={unit} onChange={setUnit} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.touchTarget,
    marginTop: SPACING.md,
  },
  back: { position: 'absolute', left: 0 },
  content: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  button: { marginHorizontal: SPACING.sm },
});

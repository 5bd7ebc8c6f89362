import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountUnavailable } from '../../components/account/AccountUnavailable';
import { CodeForm } from '../../components/account/CodeForm';
import {
  CreateAccountStep,
  PasswordStep,
  RequestCodeStep,
  ResetSentStep,
  ResetStep,
} from '../../components/account/SignInSteps';
import { useLocalLogOverline } from '../../components/account/useLocalLogOverline';
import { usePreviousStep } from '../../components/navigation/usePreviousStep';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectAccountUser, selectIsAccountAvailable } from '../../store/account/accountSelectors';

const STEPS = {
  password: {
    title: 'Sign in',
    getMessage: () => 'Back up your log, sync your devices and restore\u00a0Premium.',
    Form: PasswordStep,
  },
  createAccount: {
    title: 'Create account',
    getMessage: () => 'One account for all your devices. We’ll email you a link to verify it.',
    Form: CreateAccountStep,
    previousStep: 'password',
  },
  requestCode: {
    title: 'Get a code',
    getMessage: () => 'No password needed. If you’re new, the code creates your account.',
    Form: RequestCodeStep,
    previousStep: 'password',
  },
  enterCode: {
    title: 'Enter your code',
    getMessage: (email) => `We sent it to ${email}. It works for 10\u00a0minutes.`,
    Form: CodeForm,
    previousStep: 'requestCode',
  },
  reset: {
    title: 'Reset password',
    getMessage: () => 'We’ll email you a link to choose a new one.',
    Form: ResetStep,
    previousStep: 'password',
  },
  resetSent: {
    title: 'Check your inbox',
    getMessage: (email) => `If ${email} has an account, a reset link is on its way.`,
    Form: ResetSentStep,
    previousStep: 'reset',
  },
};

export function SignInScreen({ navigation }) {
  const isAvailable = useAppState(selectIsAccountAvailable);
  const user = useAppState(selectAccountUser);
  const overline = useLocalLogOverline();
  const isFocused = useIsFocused();
  const [step, setStep] = useState('password');
  const [email, setEmail] = useState('');
  const { title, getMessage, Form, previousStep } = STEPS[step];
  const shouldClose = Boolean(user) && isFocused;

  const goBack = () => (previousStep ? setStep(previousStep) : navigation.goBack());
  usePreviousStep(Boolean(previousStep), goBack);
  // A step replaces the content without a navigation, so a screen reader would say nothing.
  useAnnouncement(isAvailable ? title : null);

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  if (!isAvailable) {
    return (
      <Screen header={<ScreenHeader onBack={goBack} />}>
        <AccountUnavailable onBack={goBack} />
      </Screen>
    );
  }

  const createButton = step === 'password' && (
    <Button
      label="Create account"
      variant="text"
      onPress={() => setStep('createAccount')}
      style={styles.createButton}
    />
  );

  return (
    <Screen
      header={<ScreenHeader compactTitle={title} onBack={goBack} actions={createButton} />}
      contentKey={step}
    >
      <View>
        <ScreenHeader overline={overline} title={title} />
        <Text color="muted" style={styles.message}>
          {getMessage(email.trim())}
        </Text>
      </View>
      <Form email={email} onChangeEmail={setEmail} onChangeStep={setStep} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  createButton: { paddingHorizontal: SPACING.xs },
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});

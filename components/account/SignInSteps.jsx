// Each step receives `{ email, onChangeEmail, onChangeStep }`.
import { useActions } from '../../context/StoreContext';
import { useLegalDocuments } from '../premium/useLegalDocuments';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showErrorToast, showToast } from '../ui/toast';
import { EmailForm } from './EmailForm';
import { OrDivider } from './OrDivider';
import { PasswordForm } from './PasswordForm';

export function PasswordStep({ onChangeStep, ...emailProps }) {
  const actions = useActions();
  return (
    <>
      <PasswordForm {...emailProps} submitLabel="Sign in" onSubmit={actions.signInWithPassword} />
      <Button label="Forgot password?" variant="text" onPress={() => onChangeStep('reset')} />
      <OrDivider />
      <Button
        label="Email me a code instead"
        icon="mail-outline"
        variant="secondary"
        onPress={() => onChangeStep('requestCode')}
      />
    </>
  );
}

export function CreateAccountStep({ email, onChangeEmail }) {
  const actions = useActions();
  const openLegalDocument = useLegalDocuments();

  async function createAccount(...credentials) {
    const wasEmailSent = await actions.createAccount(...credentials);
    if (wasEmailSent) showToast('Account created. Check your inbox to verify it.');
    else showErrorToast('Account created, but the verification email didn’t go out.');
  }

  return (
    <>
      <PasswordForm
        email={email}
        onChangeEmail={onChangeEmail}
        isNewPassword
        submitLabel="Create account"
        onSubmit={createAccount}
      />
      <Button label="Privacy Policy" variant="text" onPress={() => openLegalDocument('privacy')} />
    </>
  );
}

export function RequestCodeStep({ onChangeStep, ...emailProps }) {
  const actions = useActions();

  async function requestCode(email) {
    await actions.requestSignInCode(email);
    onChangeStep('enterCode');
  }

  return <EmailForm {...emailProps} submitLabel="Send code" onSubmit={requestCode} />;
}

export function ResetStep({ onChangeStep, ...emailProps }) {
  const actions = useActions();

  async function sendResetLink(email) {
    await actions.sendPasswordReset(email);
    onChangeStep('resetSent');
  }

  return <EmailForm {...emailProps} submitLabel="Send reset link" onSubmit={sendResetLink} />;
}

export function ResetSentStep({ onChangeStep }) {
  return (
    <>
      <Notice
        icon="mail"
        title="Don’t see it?"
        message="Look in your spam folder, or check the address and send it again."
        actionLabel="Send it again"
        onAction={() => onChangeStep('reset')}
      />
      <Button label="Back to sign in" onPress={() => onChangeStep('password')} />
    </>
  );
}

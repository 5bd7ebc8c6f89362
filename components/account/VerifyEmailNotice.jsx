import { useActions } from '../../context/StoreContext';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

export function VerifyEmailNotice() {
  const actions = useActions();
  const [resendLink, isPending] = useAsyncAction(async () => {
    await actions.sendVerificationEmail();
    showToast('Verification link sent');
  }, 'Couldn’t send the link. Try again in a few minutes.');

  return (
    <Notice
      icon="mail"
      title="Verify your email"
      message="Open the link we sent you to confirm that this address is yours."
      actionLabel={isPending ? 'Sending…' : 'Send the link again'}
      onAction={() => resendLink()}
    />
  );
}

import { Button } from '../ui/Button';
import { EmailField } from './EmailField';
import { RequestNotice } from './RequestNotice';
import { useCloudRequest } from './useCloudRequest';

export function EmailForm({ email, onChangeEmail, submitLabel, onSubmit }) {
  const request = useCloudRequest();
  const submitForm = () => request.submit(() => onSubmit(email), { email });

  return (
    <>
      <EmailField
        request={request}
        email={email}
        onChangeEmail={onChangeEmail}
        autoFocus={email === ''}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestNotice request={request} />
      <Button label={submitLabel} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}

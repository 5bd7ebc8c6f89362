import { useState } from 'react';

import { useActions } from '../../context/StoreContext';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/sync/credentials';
import { Button } from '../ui/Button';
import { showToast } from '../ui/toast';
import { CodeField } from './CodeField';
import { RequestNotice } from './RequestNotice';
import { useCloudRequest } from './useCloudRequest';

export function CodeForm({ email }) {
  const actions = useActions();
  const signInRequest = useCloudRequest();
  const resendRequest = useCloudRequest();
  const [code, setCode] = useState('');
  const updateCode = signInRequest.bindField('code', setCode);

  function submitCode(value) {
    signInRequest.submit(() => actions.signInWithCode(email, value), { code: value });
  }

  function handleChangeText(text) {
    const nextCode = normalizeSignInCode(text);
    updateCode(nextCode);
    // Each submission uses up an attempt, so a seventh digit must not repeat it.
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  async function resendCode() {
    await actions.requestSignInCode(email);
    updateCode('');
    showToast('New code sent');
  }

  return (
    <>
      <CodeField value={code} onChangeText={handleChangeText} error={signInRequest.errors.code} />
      <RequestNotice request={signInRequest} />
      <RequestNotice request={resendRequest} />
      <Button
        label="Sign in"
        isLoading={signInRequest.isPending}
        onPress={() => submitCode(code)}
      />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={resendRequest.isPending}
        onPress={() => resendRequest.submit(resendCode)}
      />
    </>
  );
}

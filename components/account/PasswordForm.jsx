import { useRef, useState } from 'react';

import { MIN_PASSWORD_LENGTH } from '../../domain/sync/credentials';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { EmailField } from './EmailField';
import { RequestNotice } from './RequestNotice';
import { useCloudRequest } from './useCloudRequest';

export function PasswordForm({ email, onChangeEmail, isNewPassword, submitLabel, onSubmit }) {
  const request = useCloudRequest();
  const passwordRef = useRef(null);
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordField = isNewPassword ? 'newPassword' : 'password';

  function submitForm() {
    request.submit(() => onSubmit(email, password), { email, [passwordField]: password });
  }

  return (
    <>
      <EmailField
        request={request}
        email={email}
        onChangeEmail={onChangeEmail}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        value={password}
        onChangeText={request.bindField(passwordField, setPassword)}
        error={request.errors[passwordField]}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <RequestNotice request={request} />
      <Button label={submitLabel} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}

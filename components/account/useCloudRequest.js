import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { validateCredentials } from '../../domain/sync/credentials';
import { showErrorToast } from '../ui/toast';
import { describeCloudError } from './describeCloudError';

const SLOW_REQUEST_DELAY_MS = 5000;

// Any other error concerns the whole request.
const FIELDS_BY_ERROR_CODE = {
  invalidEmail: 'email',
  emailInUse: 'email',
  weakPassword: 'newPassword',
  wrongCode: 'code',
  codeExpired: 'code',
};

/**
 * The state of one request to the cloud. `submit(sendRequest, values)` validates the credentials
 * in `values`, and ignores a call while a request is pending. `errors` maps a field, or `request`,
 * to a message.
 */
export function useCloudRequest() {
  const { network } = useServices();
  const [phase, setPhase] = useState('idle');
  const [errors, setErrors] = useState({});
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (phase !== 'pending') return undefined;
    const timer = setTimeout(() => setPhase('slow'), SLOW_REQUEST_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function submit(sendRequest, values = {}) {
    if (isPendingRef.current) return;
    const fieldErrors = Object.entries(validateCredentials(values)).map(([field, code]) => [
      field,
      describeCloudError({ code }),
    ]);
    setErrors(Object.fromEntries(fieldErrors));
    if (fieldErrors.length > 0) return;

    isPendingRef.current = true;
    setPhase('pending');
    try {
      await sendRequest();
    } catch (error) {
      const field = FIELDS_BY_ERROR_CODE[error.code] ?? 'request';
      const message = describeCloudError(error, { isOnline: network.isOnline() });
      // The lifter may have left a slow request, and must still learn that it failed.
      if (isMountedRef.current) setErrors({ [field]: message });
      else showErrorToast(message);
    } finally {
      isPendingRef.current = false;
      setPhase('idle');
    }
  }

  /** Returns an `onChangeText` that also clears the error of `field`. */
  function bindField(field, setValue) {
    return (value) => {
      setValue(value);
      setErrors((currentErrors) => ({ ...currentErrors, [field]: undefined }));
    };
  }

  return { submit, bindField, errors, isPending: phase !== 'idle', isSlow: phase === 'slow' };
}

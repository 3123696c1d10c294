import { emailSchema, type LoginRequest } from '@inkhall/core/protocol/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSignInFailureKey } from '../session/signInFailure';
import { useAuth } from './useAuth';

interface SignInForm {
  values: LoginRequest;
  emailError: string | null;
  passwordError: string | null;
  /** A failure that concerns neither field. */
  formError: string | null;
  isSubmitting: boolean;
  changeValues(changedValues: Partial<LoginRequest>): void;
  submitForm(): void;
}

export function useSignInForm(initialEmail: string): SignInForm {
  const { t } = useTranslation(['auth', 'connection']);
  const auth = useAuth();
  const [values, setValues] = useState({ email: initialEmail, password: '' });
  const [isValidationShown, setIsValidationShown] = useState(false);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (credentials: LoginRequest) => auth.signInWithPassword(credentials),
  });

  const email = emailSchema.safeParse(values.email).data;
  const isPasswordMissing = values.password === '';
  const failureKey = error && getSignInFailureKey(error);
  const isPasswordRefused = failureKey === 'failures.invalidCredentials';

  function getEmailError(): string | null {
    if (!isValidationShown || email !== undefined) {
      return null;
    }
    return t(values.email.trim() === '' ? 'failures.missingEmail' : 'failures.invalidEmail');
  }

  function getPasswordError(): string | null {
    if (isPasswordRefused) {
      return t(failureKey);
    }
    return isValidationShown && isPasswordMissing ? t('failures.missingPassword') : null;
  }

  return {
    values,
    emailError: getEmailError(),
    passwordError: getPasswordError(),
    formError: failureKey === null || isPasswordRefused ? null : t(failureKey),
    isSubmitting: isPending,
    changeValues(changedValues) {
      // Autofill changes both fields before the next render.
      setValues(currentValues => ({ ...currentValues, ...changedValues }));
      if (error !== null) {
        reset();
      }
    },
    submitForm() {
      const isValid = email !== undefined && !isPasswordMissing;
      setIsValidationShown(!isValid);
      if (isValid && !isPending) {
        mutate({ email, password: values.password });
      }
    },
  };
}

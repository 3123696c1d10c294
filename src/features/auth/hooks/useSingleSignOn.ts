import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import type { SignInWebViewProps } from '../../../shared/platform/views';
import { useServerCheck } from '../../connection/hooks/useServerCheck';
import { getSignInFailureKey } from '../session/signInFailure';
import {
  createAuthorizationRequest,
  parseAuthorizationRedirect,
  type AuthorizationFailure,
} from '../session/singleSignOn';
import { useAuth } from './useAuth';

type SingleSignOnStep =
  | { status: 'checkingServer' | 'exchangingCode' | 'declined' }
  | { status: 'authorizing'; isPageLoaded: boolean; webViewProps: SignInWebViewProps }
  | { status: 'failed'; errorMessage: string };

/** Runs one attempt. The web view is not pinned, so a pinned check of the server precedes it. */
export function useSingleSignOn(ssoUrl: string): SingleSignOnStep {
  const { t } = useTranslation(['auth', 'connection']);
  const auth = useAuth();
  const platform = usePlatform();
  const [request] = useState(() => createAuthorizationRequest(ssoUrl, platform));
  const [isPageLoaded, setIsPageLoaded] = useState(false);
  const [failure, setFailure] = useState<AuthorizationFailure | 'pageUnavailable' | null>(null);
  const { failure: checkFailure, hasPassed, startCheck } = useServerCheck();
  const exchange = useMutation({
    mutationFn: (code: string) => auth.signInWithCode(code, request.codeVerifier),
  });
  useEffect(() => startCheck(), [startCheck]);

  function handleRedirect(redirectUrl: string): void {
    const result = parseAuthorizationRedirect(redirectUrl, request.state);
    if ('code' in result) {
      exchange.mutate(result.code);
    } else {
      setFailure(result.failure);
    }
  }

  if (checkFailure !== null) {
    return { status: 'failed', errorMessage: t(`connection:failures.${checkFailure}`) };
  }
  if (!hasPassed) {
    return { status: 'checkingServer' };
  }
  if (exchange.isError) {
    const failureKey = getSignInFailureKey(exchange.error);
    const isCodeRefused = failureKey === 'failures.invalidCredentials';
    return {
      status: 'failed',
      errorMessage: t(isCodeRefused ? 'singleSignOn.failed' : failureKey),
    };
  }
  if (!exchange.isIdle) {
    return { status: 'exchangingCode' };
  }
  if (failure === 'declined') {
    return { status: 'declined' };
  }
  if (failure !== null) {
    return { status: 'failed', errorMessage: t(`singleSignOn.${failure}`) };
  }
  return {
    status: 'authorizing',
    isPageLoaded,
    webViewProps: {
      url: request.url,
      onLoad: () => setIsPageLoaded(true),
      onRedirect: handleRedirect,
      onError: () => setFailure('pageUnavailable'),
    },
  };
}

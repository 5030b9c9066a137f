import { useState } from 'react';
import { getErrorMessage } from '../api/errors';
import {
  useBeginSocialSignInMutation,
  useCompleteSocialSignInMutation,
  type EmailVerificationResponse,
  type IdentityProviderName,
  type SocialSignInResponse,
} from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/sessionThunks';
import { getAuthorizationCode } from '../utils/authorizationCode';

export function useSocialSignIn(onVerifyEmail: (verification: EmailVerificationResponse) => void) {
  const dispatch = useAppDispatch();
  const { authBrowser, device } = useServices();
  const [beginSignIn] = useBeginSocialSignInMutation();
  const [completeSignIn] = useCompleteSocialSignInMutation();
  const [pendingProvider, setPendingProvider] = useState<IdentityProviderName | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** Resolves to null when the user closes the browser. */
  async function runFlow(provider: IdentityProviderName): Promise<SocialSignInResponse | null> {
    const { authorizationUrl, flowSecret } = await beginSignIn({
      socialAuthorizationRequest: { provider, returnUrl: authBrowser.returnUrl },
    }).unwrap();
    const returnedUrl = await authBrowser.authorize(authorizationUrl);
    if (!returnedUrl) {
      return null;
    }
    const code = getAuthorizationCode(returnedUrl);
    return completeSignIn({
      socialSignInRequest: { code, flowSecret, timezone: device.getTimeZone() },
    }).unwrap();
  }

  async function signInWithProvider(provider: IdentityProviderName): Promise<void> {
    setErrorMessage(null);
    setPendingProvider(provider);
    try {
      const result = await runFlow(provider);
      if (result?.session) {
        await dispatch(startSession(result.session.token));
      } else if (result?.emailVerification) {
        onVerifyEmail(result.emailVerification);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setPendingProvider(null);
    }
  }

  return { signInWithProvider, pendingProvider, errorMessage };
}

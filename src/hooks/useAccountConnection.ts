import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTierLimitError, type ApiError } from '../api/errors';
import {
  useBeginAccountAuthorizationMutation,
  useConnectAccountMutation,
  type AccountResponse,
  type Provider,
} from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { getAuthorizationCode } from '../utils/authorizationCode';
import { useToast } from './useToast';
import { useUpgrade } from './useUpgrade';

const PAGE_LOAD_ERROR: ApiError = { status: 503, code: 'provider_unavailable' };

interface ConnectionTarget {
  provider: Provider;
  accountId?: string;
}

export interface WebViewSession {
  authorizationUrl: string;
  /** `returnedUrl` is null when the user closes the page. */
  onFinish: (returnedUrl: string | null) => void;
  onError: () => void;
}

export type AccountConnection = ReturnType<typeof useAccountConnection>;

/** Runs a mail account's OAuth flow. The caller renders `AccountConnectionView` with the result. */
export function useAccountConnection() {
  const { t } = useTranslation();
  const { authBrowser } = useServices();
  const { showToast } = useToast();
  const { retryAfterUpgrade } = useUpgrade();
  const [beginAuthorization] = useBeginAccountAuthorizationMutation();
  const [redeemCode] = useConnectAccountMutation();
  const [pendingTarget, setPendingTarget] = useState<ConnectionTarget | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; retry: () => void } | null>(null);
  const [webViewSession, setWebViewSession] = useState<WebViewSession | null>(null);

  function authorizeInWebView(authorizationUrl: string): Promise<string | null> {
    return new Promise<string | null>((resolve, reject) =>
      setWebViewSession({
        authorizationUrl,
        onFinish: resolve,
        onError: () => reject(PAGE_LOAD_ERROR),
      }),
    ).finally(() => setWebViewSession(null));
  }

  async function requestConsent(target: ConnectionTarget): Promise<string | null> {
    const { authorizationUrl } = await beginAuthorization({
      beginAccountAuthorizationRequest: { ...target, returnUrl: authBrowser.returnUrl },
    }).unwrap();
    // Google refuses OAuth in a WebView.
    return target.provider === 'gmail'
      ? authBrowser.authorize(authorizationUrl)
      : authorizeInWebView(authorizationUrl);
  }

  async function runFlow(target: ConnectionTarget): Promise<void> {
    if (pendingTarget) {
      return;
    }
    setFailure(null);
    setPendingTarget(target);
    try {
      const returnedUrl = await retryAfterUpgrade(() => requestConsent(target));
      if (returnedUrl) {
        const connectAccountRequest = { code: getAuthorizationCode(returnedUrl) };
        const { address } = await redeemCode({ connectAccountRequest }).unwrap();
        showToast({ message: t('onboarding.connection.connected', { address }) });
      }
    } catch (error) {
      setFailure(isTierLimitError(error) ? null : { error, retry: () => runFlow(target) });
    } finally {
      setPendingTarget(null);
    }
  }

  return {
    connectAccount: (provider: Provider) => runFlow({ provider }),
    reconnectAccount: ({ id, provider }: Pick<AccountResponse, 'id' | 'provider'>) =>
      runFlow({ provider, accountId: id }),
    pendingTarget,
    failure,
    webViewSession,
  };
}

import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isApiError } from '../api/errors';
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from '../api/generated';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/sessionThunks';
import { useNow } from './useNow';
import { useToast } from './useToast';

export const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export function useCodeEntry(email: string, linkToken?: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { showToast } = useToast();
  const [requestCode, { isLoading: isResending }] = useRequestSignInCodeMutation();
  const [verifyCode, { isLoading: isVerifying }] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedMs = Math.max(0, useNow(millisecondsInSecond).getTime() - sentAtMs);

  async function submitCode(completeCode: string): Promise<void> {
    setErrorMessage(null);
    try {
      const { token } = await verifyCode({
        verifyCodeRequest: { email, code: completeCode, linkToken, timezone: device.getTimeZone() },
      }).unwrap();
      await dispatch(startSession(token));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      // After any other failure, the same code can be submitted again.
      if (isApiError(error) && error.status === 422) {
        setCode('');
      }
    }
  }

  function changeCode(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (isVerifying || digits === code) {
      return;
    }
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  async function resendCode(): Promise<void> {
    setErrorMessage(null);
    try {
      await requestCode({ requestCodeRequest: { email } }).unwrap();
      setCode('');
      setSentAtMs(Date.now());
      showToast({ message: t('onboarding.code.resent') });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {
    code,
    errorMessage,
    isVerifying,
    isResending,
    secondsUntilResend: Math.max(
      0,
      RESEND_DELAY_SECONDS - Math.round(elapsedMs / millisecondsInSecond),
    ),
    changeCode,
    resubmitCode: () => submitCode(code),
    resendCode,
  };
}

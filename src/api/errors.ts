import { isAxiosError } from 'axios';
import { i18n } from '../i18n';
import { errors } from '../i18n/en/errors';

export interface ApiError {
  /** Null when the server did not answer; `code` is then "timeout" or "network_error". */
  status: number | null;
  code: string;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function isUnansweredError(error: unknown): boolean {
  return isApiError(error) && error.status === null;
}

export function isTierLimitError(error: unknown): boolean {
  return isApiError(error) && error.status === 403 && error.code.startsWith('tier_limit_');
}

/** Drops the request from an axios error, since it holds the token and mail content. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<{ code?: string } | null>(error)) {
    throw error;
  }
  if (!error.response) {
    return { status: null, code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error' };
  }
  return { status: error.response.status, code: error.response.data?.code ?? 'internal_error' };
}

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** Translates any thrown value into a message for the user, without exposing exception text. */
export function getErrorMessage(error: unknown): string {
  const code = isApiError(error) && isTranslatedCode(error.code) ? error.code : 'internal_error';
  return i18n.t(`errors.${code}`);
}

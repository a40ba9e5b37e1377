import { isAxiosError } from 'axios';

import { formatCount } from '../../utils/text';
import { ERROR_MESSAGES, FALLBACK_ERROR_MESSAGE } from './errorMessages';
import type { Schemas } from './types';

/** A failed request. `status` is null when no response arrived. */
export type ApiError = Pick<Schemas['ErrorDetail'], 'code' | 'fields'> & {
  status: number | null;
  retryAfterSeconds?: number;
};

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) {
    throw error;
  }
  if (!error.response) {
    return { status: null, code: 'offline', fields: null };
  }
  // A proxy's error page has a status but not our error body.
  const detail = error.response.data?.error;
  return {
    status: error.response.status,
    code: detail?.code ?? 'unknown',
    fields: detail?.fields ?? null,
    retryAfterSeconds: detail?.retryAfterSeconds ?? undefined,
  };
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isApiError(error) && error.code === code;
}

function formatDelay(seconds: number): string {
  if (seconds > 3600) {
    return formatCount(Math.ceil(seconds / 3600), 'hour');
  }
  return seconds > 60
    ? formatCount(Math.ceil(seconds / 60), 'minute')
    : formatCount(seconds, 'second');
}

/** The only mapping from a failure to user text. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return FALLBACK_ERROR_MESSAGE;
  }
  if (error.retryAfterSeconds) {
    return `Too many tries. Try again in ${formatDelay(error.retryAfterSeconds)}.`;
  }
  const [firstFieldMessage] = Object.values(error.fields ?? {});
  return (
    ERROR_MESSAGES[error.code] ?? firstFieldMessage ?? FALLBACK_ERROR_MESSAGE
  );
}

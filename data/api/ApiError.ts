import { isAxiosError } from 'axios';

import { UserError } from '@data/errors';

import type { ApiSchemas } from './types';

type ErrorCode = ApiSchemas['ErrorCode'];

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  unauthorized: 'Your session has ended. Sign in again.',
  rate_limited: 'Too many requests. Wait a while and try again.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  purchase_invalid: 'The store didn’t confirm this purchase.',
  purchase_pending: 'Your purchase is waiting for approval.',
  purchase_owned_by_other_account:
    'This subscription belongs to another Holdall account.',
  store_unavailable:
    'We couldn’t reach the store to confirm your purchase. We’ll keep trying.',
  store_not_configured: 'Purchases aren’t available right now.',
};

/** The request got no response: no network, an unreachable server or a timeout. */
export class OfflineError extends UserError {
  constructor() {
    super('Can’t reach Holdall. Check your connection and try again.');
  }
}

/** The server refused the request. `code` is null when a proxy answered. */
export class ApiError extends UserError {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | null = null,
    readonly retryAfterMs = 0,
  ) {
    super(
      (code && MESSAGES[code]) ??
        'Holdall is having trouble right now. Please try again.',
    );
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.some(code => code === error.code);
}

/** Drops the axios error, whose request config holds the token. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)) {
    return error;
  }
  const { response } = error;
  // A status below 300 means that the body was cut off.
  if (!response || response.status < 300) {
    return new OfflineError();
  }
  const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
  return new ApiError(
    response.status,
    response.data?.code,
    retryAfterSeconds * 1000,
  );
}

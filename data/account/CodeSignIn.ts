import { z } from 'zod';

import type { ApiClient } from '@data/api/ApiClient';
import { hasCode, OfflineError } from '@data/api/ApiError';
import type { ApiSchemas } from '@data/api/types';
import { UserError } from '@data/errors';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPTS = 5;

const MESSAGES = {
  invalidEmail: 'Enter a valid email address',
  wrongCode: 'That code isn’t right. Check it and try again.',
  expiredCode: 'That code has expired. Send a new one.',
  tooManyAttempts: 'Too many attempts. Send a new code.',
  rateLimited: 'Too many requests. Wait a while and try again.',
  offline: new OfflineError().message,
};

export const emailSchema = z
  .string()
  .trim()
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: MESSAGES.invalidEmail }),
  );

export class SignInError extends UserError {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}

function convertError(error: unknown): unknown {
  if (error instanceof OfflineError) {
    return new SignInError('offline');
  }
  return hasCode(error, 'rate_limited')
    ? new SignInError('rateLimited')
    : error;
}

/**
 * Requests and redeems one-time codes. The server refuses every bad code alike,
 * so the code's age and the attempts counted here select the reason.
 */
export class CodeSignIn {
  private requestedAt = Infinity;
  private failureCount = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly getTime: () => number,
  ) {}

  async requestCode(email: string): Promise<void> {
    try {
      await this.api.requestCode({ email: email.trim() });
    } catch (error) {
      throw hasCode(error, 'invalid_request')
        ? new SignInError('invalidEmail')
        : convertError(error);
    }
    this.requestedAt = this.getTime();
    this.failureCount = 0;
  }

  async redeemCode(
    request: ApiSchemas['SignInRequest'],
  ): Promise<ApiSchemas['SignInResponse']> {
    try {
      return await this.api.signIn({ ...request, email: request.email.trim() });
    } catch (error) {
      throw hasCode(error, 'invalid_code', 'invalid_request')
        ? this.countFailure()
        : convertError(error);
    }
  }

  private countFailure(): SignInError {
    this.failureCount += 1;
    if (this.getTime() - this.requestedAt >= CODE_LIFETIME_MS) {
      return new SignInError('expiredCode');
    }
    return new SignInError(
      this.failureCount >= MAX_ATTEMPTS ? 'tooManyAttempts' : 'wrongCode',
    );
  }
}

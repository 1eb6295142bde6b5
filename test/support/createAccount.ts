import type { Account } from '@data/api/types';
import { FREE_THING_LIMIT } from '@data/records/limits';

export function createAccount(userId: string): Account {
  return {
    userId,
    email: `${userId}@example.com`,
    plan: 'free',
    planExpiresAt: null,
    planRenewsAt: null,
    thingLimit: FREE_THING_LIMIT,
    storageUsedBytes: 0,
    photoBytes: 0,
    fileBytes: 0,
    storageQuotaBytes: 250 * 1024 ** 2,
  };
}

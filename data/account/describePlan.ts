import type { Account } from '@data/api/types';
import {
  FREE_STORAGE_BYTES,
  FREE_THING_LIMIT,
  PLUS_STORAGE_BYTES,
} from '@data/records/limits';
import { formatDate, toCalendarDate } from '@data/values/calendarDate';
import { formatBytes } from '@data/values/formatCount';

export const PLAN_LABELS: Record<Account['plan'], string> = {
  free: 'Free',
  plus: 'Plus',
};

/** The rows of the plan comparison. `true` is a feature without an amount. */
export const PLAN_FEATURES: ({ label: string } & Record<
  Account['plan'],
  string | true
>)[] = [
  { label: 'Things', free: String(FREE_THING_LIMIT), plus: 'Unlimited' },
  {
    label: 'Photos and files',
    free: formatBytes(FREE_STORAGE_BYTES),
    plus: formatBytes(PLUS_STORAGE_BYTES),
  },
  { label: 'Sync and web app', free: true, plus: true },
];

export const ACCOUNT_DELETION_MESSAGE =
  'This permanently removes your account and every Thing, photo and file in the cloud. It can’t be undone.';

export const SUBSCRIPTION_WARNING =
  'Deleting your account doesn’t cancel Plus. The store keeps billing you until you cancel there.';

/** Returns "Renews Mar 1, 2027" or "Ends Mar 1, 2027", and null on the Free plan. */
export function describeRenewal(
  { plan, planRenewsAt, planExpiresAt }: Account,
  locale: string,
): string | null {
  const timestamp = planRenewsAt ?? planExpiresAt;
  if (plan === 'free' || timestamp === null) {
    return null;
  }
  const date = formatDate(toCalendarDate(timestamp), locale);
  return planRenewsAt ? `Renews ${date}` : `Ends ${date}`;
}

/** Returns "249" and "250 MB". The used amount names its unit only when it differs. */
export function describeStorage(account: Account): {
  used: string;
  quota: string;
} {
  const quota = formatBytes(account.storageQuotaBytes);
  const used = formatBytes(account.storageUsedBytes);
  const [amount = '', unit = ''] = used.split(' ');
  const omitsUnit = amount === '0' || quota.endsWith(unit);
  return { used: omitsUnit ? amount : used, quota };
}

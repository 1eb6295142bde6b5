import type { BillingPackage } from '@app/services/Billing';
import { formatMoney } from '@data/values/formatMoney';

const MONTHS_PER_YEAR = 12;

export const PERIOD_LABELS = {
  annual: { title: 'Annual', unit: 'year' },
  monthly: { title: 'Monthly', unit: 'month' },
} as const;

export function describeMonthlyCost(
  { period, price, currency }: BillingPackage,
  locale: string,
): string {
  const amount = String(Number(price) / MONTHS_PER_YEAR);
  return period === 'annual'
    ? `${formatMoney({ amount, currency }, locale)} a month`
    : 'Billed every month';
}

/** Returns the annual package's saving over twelve months, rounded down, or 0. */
export function getSavingPercent(packages: BillingPackage[]): number {
  const annual = packages.find(({ period }) => period === 'annual');
  const monthly = packages.find(({ period }) => period === 'monthly');
  if (!annual || !monthly) {
    return 0;
  }
  const ratio =
    Number(annual.price) / (Number(monthly.price) * MONTHS_PER_YEAR);
  return Math.max(Math.floor((1 - ratio) * 100), 0);
}

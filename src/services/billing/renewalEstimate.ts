import type { BillingPeriod } from './types';

const MILLISECONDS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

function addPeriods(
  startMs: number,
  period: BillingPeriod,
  periodCount: number,
): number {
  if (period === 'weekly') {
    return startMs + periodCount * MILLISECONDS_PER_WEEK;
  }
  const date = new Date(startMs);
  const dayOfMonth = date.getUTCDate();
  const monthCount = period === 'yearly' ? periodCount * 12 : periodCount;
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  if (date.getUTCDate() !== dayOfMonth) {
    // dayOfMonth overflowed a shorter month. Day 0 is that month's last day.
    date.setUTCDate(0);
  }
  return date.getTime();
}

/** Returns the first renewal after `nowMs`, in epoch milliseconds. */
export function estimateNextRenewal(
  purchasedAtMs: number,
  period: BillingPeriod,
  nowMs: number,
): number {
  let periodCount = 1;
  while (addPeriods(purchasedAtMs, period, periodCount) <= nowMs) {
    periodCount += 1;
  }
  return addPeriods(purchasedAtMs, period, periodCount);
}

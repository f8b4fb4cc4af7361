import { estimateNextRenewal } from '../../src/services/billing/renewalEstimate';

test.each([
  ['weekly', '2026-01-01', '2026-01-01', '2026-01-08'],
  ['weekly', '2026-01-01', '2026-01-15', '2026-01-22'],
  ['monthly', '2025-11-10', '2026-03-20', '2026-04-10'],
  ['monthly', '2026-01-31', '2026-02-10', '2026-02-28'],
  ['monthly', '2026-01-31', '2026-03-01', '2026-03-31'],
  ['yearly', '2024-02-29', '2026-01-01', '2026-02-28'],
] as const)(
  'a %s plan bought on %s, checked on %s, renews on %s',
  (period, purchaseDate, currentDate, expectedDate) => {
    expect(
      estimateNextRenewal(
        Date.parse(purchaseDate),
        period,
        Date.parse(currentDate),
      ),
    ).toBe(Date.parse(expectedDate));
  },
);

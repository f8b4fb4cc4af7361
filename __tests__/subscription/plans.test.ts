import { createFakeProduct } from '../../dev/billing.fake';
import type { Product } from '../../src/services/billing/types';
import { createPlans } from '../../src/subscription/plans';

const listBestValuePeriods = (products: Product[]) =>
  createPlans(products)
    .filter(plan => plan.isBestValue)
    .map(plan => plan.period);

test.each([
  { weekly: 2.99, monthly: 6.99, yearly: 39.99, expected: ['yearly'] },
  { weekly: 2.99, monthly: 2.99, yearly: 39.99, expected: ['monthly'] },
  { weekly: 100, monthly: 600, yearly: 6000, expected: ['weekly'] },
  { weekly: 2.99, monthly: 1.1, yearly: 13.2, expected: [] },
])(
  'at $weekly a week, $monthly a month and $yearly a year, the best value is $expected',
  ({ weekly, monthly, yearly, expected }) => {
    const products = [
      createFakeProduct('weekly', weekly),
      createFakeProduct('monthly', monthly),
      createFakeProduct('yearly', yearly),
    ];
    expect(listBestValuePeriods(products)).toEqual(expected);
  },
);

test('a single product is not a best value', () => {
  expect(listBestValuePeriods([createFakeProduct('yearly', 1)])).toEqual([]);
});

import type { BillingPeriod, Product } from '../services/billing/types';

const PERIODS_PER_YEAR: Record<BillingPeriod, number> = {
  weekly: 52,
  monthly: 12,
  yearly: 1,
};

export interface Plan extends Product {
  /** A year costs less on this plan than on every other. */
  isBestValue: boolean;
}

/** In thousandths of the currency unit, so that equal costs compare as equal. */
function getAnnualCost({ price, period }: Product): number {
  return Math.round(price * 1000) * PERIODS_PER_YEAR[period];
}

/** Returns one plan for each product, longest period first. */
export function createPlans(products: Product[]): Plan[] {
  return products
    .map(product => {
      const others = products.filter(other => other !== product);
      const isBestValue =
        others.length > 0 &&
        others.every(other => getAnnualCost(product) < getAnnualCost(other));
      return { ...product, isBestValue };
    })
    .sort((a, b) => PERIODS_PER_YEAR[a.period] - PERIODS_PER_YEAR[b.period]);
}

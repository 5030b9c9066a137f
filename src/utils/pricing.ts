import { monthsInYear } from 'date-fns/constants';
import type { BillingPeriod, PaidTier, Product } from '../services/billing';

export function findProduct(
  products: Product[],
  tier: PaidTier,
  period: BillingPeriod,
): Product | undefined {
  return products.find(product => product.tier === tier && product.period === period);
}

/** Rounds down, so that the Paywall never overstates the saving. Returns 0 when there is none. */
export function getYearlySavingPercent(products: Product[], tier: PaidTier): number {
  const monthly = findProduct(products, tier, 'month');
  const yearly = findProduct(products, tier, 'year');
  if (!monthly || !yearly) {
    return 0;
  }
  const yearlyPercent = (100 * yearly.price) / (monthly.price * monthsInYear);
  return Math.max(0, Math.floor(100 - yearlyPercent));
}

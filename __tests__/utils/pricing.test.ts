import type { Product } from '../../src/services/billing';
import { getYearlySavingPercent } from '../../src/utils/pricing';

it.each([
  [18.99, 181.99, 20],
  [10, 96.1, 19],
  [10, 130, 0],
])(
  'computes the saving of %d a month against %d a year as %i percent',
  (monthly, yearly, expected) => {
    const products: Product[] = [
      { tier: 'starter', period: 'month', displayPrice: '', price: monthly },
      { tier: 'starter', period: 'year', displayPrice: '', price: yearly },
    ];

    expect(getYearlySavingPercent(products, 'starter')).toBe(expected);
  },
);

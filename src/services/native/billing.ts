import NativeBilling from '../../../specs/NativeBilling';
import type { Billing, Product, StoreTransaction } from '../billing';
import type { CrashReporter } from '../types';
import { subscribeToForeground } from './foreground';
import type { Store } from './stores';

const PLANS: Pick<Product, 'tier' | 'period'>[] = [
  { tier: 'starter', period: 'month' },
  { tier: 'starter', period: 'year' },
  { tier: 'worklife', period: 'month' },
  { tier: 'worklife', period: 'year' },
];

export function createBilling(store: Store, crashReporter: CrashReporter): Billing {
  function buildTransaction(receipt: string): StoreTransaction {
    return { store: store.name, receipt };
  }

  return {
    store: store.name,
    managementUrl: store.managementUrl,

    async getProducts() {
      const productIds = PLANS.map(({ tier, period }) => store.getProductId(tier, period));
      const storeProducts = await NativeBilling.getProducts(productIds);
      return PLANS.flatMap((plan, index) => {
        const product = storeProducts.find(({ id }) => id === productIds[index]);
        return product ? { ...plan, displayPrice: product.displayPrice, price: product.price } : [];
      });
    },

    async purchase(tier, period, accountToken) {
      try {
        const productId = store.getProductId(tier, period);
        const { outcome, receipt } = await NativeBilling.purchaseProduct(productId, accountToken);
        if (receipt) {
          return { outcome: 'success', transaction: buildTransaction(receipt) };
        }
        return { outcome: outcome === 'cancelled' ? 'cancelled' : 'pending' };
      } catch (error) {
        crashReporter.reportError(error);
        return { outcome: 'failed' };
      }
    },

    async restore() {
      const receipt = await NativeBilling.restoreActiveReceipt();
      return receipt ? buildTransaction(receipt) : null;
    },

    async currentEntitlement() {
      const receipt = await NativeBilling.getActiveReceipt();
      return receipt ? buildTransaction(receipt) : null;
    },

    finishTransaction: ({ receipt }) => NativeBilling.finishTransaction(receipt),

    onTransaction(listener) {
      function reportReceipt(receipt: string): void {
        listener(buildTransaction(receipt));
      }

      // A device without its store rejects every query, so a failure is not a crash report.
      function replayUnfinishedReceipts(): void {
        NativeBilling.getUnfinishedReceipts().then(
          receipts => receipts.forEach(reportReceipt),
          error => console.warn('getUnfinishedReceipts failed', error),
        );
      }

      const receiptSubscription = NativeBilling.onReceipt(reportReceipt);
      // Play does not report a pending purchase that completes while the app is in the background.
      const unsubscribeFromForeground = subscribeToForeground(replayUnfinishedReceipts);
      replayUnfinishedReceipts();
      return () => {
        receiptSubscription.remove();
        unsubscribeFromForeground();
      };
    },
  };
}

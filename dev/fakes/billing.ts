import type {
  Billing,
  Product,
  PurchaseResult,
  StoreTransaction,
} from '../../src/services/billing';
import { createEmitter } from './emitter';

const PRODUCTS: Product[] = [
  { tier: 'starter', period: 'month', displayPrice: '€8.99', price: 8.99 },
  { tier: 'starter', period: 'year', displayPrice: '€86.99', price: 86.99 },
  { tier: 'worklife', period: 'month', displayPrice: '€18.99', price: 18.99 },
  { tier: 'worklife', period: 'year', displayPrice: '€181.99', price: 181.99 },
];

export interface FakeBilling extends Billing {
  /** The outcome of every following purchase. */
  outcome: PurchaseResult['outcome'];
  entitlement: StoreTransaction | null;
  finishedTransactions: StoreTransaction[];
  completePendingPurchase(): void;
}

export function createFakeBilling(): FakeBilling {
  const transactions = createEmitter<StoreTransaction>();
  let pendingTransaction: StoreTransaction | null = null;

  const billing: FakeBilling = {
    store: 'fake',
    outcome: 'success',
    entitlement: null,
    finishedTransactions: [],
    managementUrl: 'https://store.example/subscriptions',
    getProducts: async () => PRODUCTS,
    restore: async () => billing.entitlement,
    currentEntitlement: async () => billing.entitlement,
    onTransaction: transactions.subscribe,
    async purchase(tier, period, accountToken) {
      const transaction = {
        store: billing.store,
        receipt: `fake:${tier}:${period}:${accountToken}`,
      };
      if (billing.outcome === 'success') {
        billing.entitlement = transaction;
        return { outcome: 'success', transaction };
      }
      pendingTransaction = billing.outcome === 'pending' ? transaction : null;
      return { outcome: billing.outcome };
    },
    async finishTransaction(transaction) {
      billing.finishedTransactions.push(transaction);
    },
    completePendingPurchase() {
      if (!pendingTransaction) {
        throw new Error('completePendingPurchase requires a purchase with outcome "pending"');
      }
      billing.entitlement = pendingTransaction;
      transactions.emit(pendingTransaction);
      pendingTransaction = null;
    },
  };
  return billing;
}

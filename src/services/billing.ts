import type { Unsubscribe } from './unsubscribe';

export type PaidTier = 'starter' | 'worklife';
export type BillingPeriod = 'month' | 'year';

export interface Product {
  tier: PaidTier;
  period: BillingPeriod;
  /** Formatted by the store, for example "€8.99". */
  displayPrice: string;
  /** In major currency units, for comparing periods. */
  price: number;
}

/** Proof of a purchase. The server verifies `receipt` with the verifier that `store` names. */
export interface StoreTransaction {
  store: string;
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'success'; transaction: StoreTransaction }
  | { outcome: 'cancelled' | 'pending' | 'failed' };

export interface Billing {
  /** The `store` of this device's transactions. */
  store: string;
  /** Rejects when the store is unreachable. */
  getProducts(): Promise<Product[]>;
  /** `accountToken` is the server-issued UUID that binds the purchase to the user. */
  purchase(tier: PaidTier, period: BillingPeriod, accountToken: string): Promise<PurchaseResult>;
  /** May prompt for store credentials. Resolves to null when there is nothing to restore. */
  restore(): Promise<StoreTransaction | null>;
  /** Never prompts. */
  currentEntitlement(): Promise<StoreTransaction | null>;
  /** Call only after the server has stored `transaction`; until then the store replays it. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Reports renewals, completed pending purchases and unfinished transactions. */
  onTransaction(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  /** The store page on which the user changes or cancels the subscription. */
  managementUrl: string;
}

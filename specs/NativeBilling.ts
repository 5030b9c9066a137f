import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface StoreProduct {
  id: string;
  displayPrice: string;
  price: number;
}

export interface StorePurchaseResult {
  outcome: 'success' | 'cancelled' | 'pending';
  /** Set when `outcome` is "success". */
  receipt?: string;
}

/**
 * A product ID is an App Store product ID or `<Play product ID>:<base plan ID>`.
 * A receipt is a StoreKit transaction JWS or a Play purchase token.
 */
export interface Spec extends TurboModule {
  /** Omits the IDs that the store does not offer. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, accountToken: string): Promise<StorePurchaseResult>;
  /** Never prompts. */
  getActiveReceipt(): Promise<string | null>;
  /** May prompt for store credentials. */
  restoreActiveReceipt(): Promise<string | null>;
  getUnfinishedReceipts(): Promise<string[]>;
  finishTransaction(receipt: string): Promise<void>;
  /** Transactions that complete outside `purchaseProduct`. */
  readonly onReceipt: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');

import type { EventSubscription } from 'react-native';
import { createEmitter } from '../../../dev/fakes/emitter';
import NativeBilling from '../../../specs/NativeBilling';
import { createBilling } from '../../../src/services/native/billing';
import { APP_STORE, PLAY_STORE } from '../../../src/services/native/stores';
import { mockAppState } from './appState';

jest.mock('../../../specs/NativeBilling', () => ({
  finishTransaction: jest.fn(),
  getActiveReceipt: jest.fn(),
  getProducts: jest.fn(),
  getUnfinishedReceipts: jest.fn(),
  onReceipt: jest.fn(),
  purchaseProduct: jest.fn(),
  restoreActiveReceipt: jest.fn(),
}));
jest.useFakeTimers();

const nativeBilling = jest.mocked(NativeBilling);
const crashReporter = { setUserId: jest.fn(), reportError: jest.fn() };
const billing = createBilling(APP_STORE, crashReporter);

beforeEach(() => jest.clearAllMocks());

it('lists the plans that the store offers, in plan order', async () => {
  nativeBilling.getProducts.mockResolvedValue([
    { id: 'app.dayfold.worklife.year', displayPrice: '€181.99', price: 181.99 },
    { id: 'app.dayfold.starter.month', displayPrice: '€8.99', price: 8.99 },
  ]);

  const products = await billing.getProducts();

  expect(products).toEqual([
    { tier: 'starter', period: 'month', displayPrice: '€8.99', price: 8.99 },
    { tier: 'worklife', period: 'year', displayPrice: '€181.99', price: 181.99 },
  ]);
});

it.each([
  { store: APP_STORE, expected: 'app.dayfold.worklife.year' },
  { store: PLAY_STORE, expected: 'worklife:year' },
])('buys $expected from $store.name with the account token', async ({ store, expected }) => {
  nativeBilling.purchaseProduct.mockResolvedValue({ outcome: 'cancelled' });

  await createBilling(store, crashReporter).purchase('worklife', 'year', 'account-token');

  expect(nativeBilling.purchaseProduct).toHaveBeenCalledWith(expected, 'account-token');
});

it.each([
  { store: APP_STORE, expected: 'apple' },
  { store: PLAY_STORE, expected: 'google' },
])('names the store "$expected" in a successful purchase', async ({ store, expected }) => {
  nativeBilling.purchaseProduct.mockResolvedValue({ outcome: 'success', receipt: 'receipt' });

  const result = await createBilling(store, crashReporter).purchase('starter', 'month', 'token');

  expect(result).toEqual({
    outcome: 'success',
    transaction: { store: expected, receipt: 'receipt' },
  });
});

it.each(['cancelled', 'pending'] as const)('returns no transaction when %s', async outcome => {
  nativeBilling.purchaseProduct.mockResolvedValue({ outcome });

  expect(await billing.purchase('starter', 'month', 'token')).toEqual({ outcome });
});

it('turns a store error into a failed purchase', async () => {
  nativeBilling.purchaseProduct.mockRejectedValue(new Error('billing_failed'));

  expect(await billing.purchase('starter', 'month', 'token')).toEqual({ outcome: 'failed' });
});

it('restores the active receipt', async () => {
  nativeBilling.restoreActiveReceipt.mockResolvedValue('receipt');

  expect(await billing.restore()).toEqual({ store: 'apple', receipt: 'receipt' });
});

it('has no entitlement without an active receipt', async () => {
  nativeBilling.getActiveReceipt.mockResolvedValue(null);

  expect(await billing.currentEntitlement()).toBeNull();
});

it('finishes a transaction by its receipt', async () => {
  await billing.finishTransaction({ store: 'apple', receipt: 'receipt' });

  expect(nativeBilling.finishTransaction).toHaveBeenCalledWith('receipt');
});

describe('onTransaction', () => {
  async function subscribeToTransactions(unfinishedReceipts: string[] = []) {
    const receipts = createEmitter<string>();
    const setAppState = mockAppState();
    const listener = jest.fn();
    nativeBilling.getUnfinishedReceipts.mockResolvedValue(unfinishedReceipts);
    nativeBilling.onReceipt.mockImplementation(
      handler => ({ remove: receipts.subscribe(handler) }) as EventSubscription,
    );
    const unsubscribe = billing.onTransaction(listener);
    await jest.runAllTimersAsync();
    return { emitReceipt: receipts.emit, listener, setAppState, unsubscribe };
  }

  it('reports a renewal', async () => {
    const { emitReceipt, listener } = await subscribeToTransactions();

    emitReceipt('renewal');

    expect(listener.mock.calls).toEqual([[{ store: 'apple', receipt: 'renewal' }]]);
  });

  it('replays a transaction that an earlier launch left unfinished', async () => {
    const { listener } = await subscribeToTransactions(['unfinished']);

    expect(listener.mock.calls).toEqual([[{ store: 'apple', receipt: 'unfinished' }]]);
  });

  it('reports a purchase that completed in the background', async () => {
    const { listener, setAppState } = await subscribeToTransactions();
    nativeBilling.getUnfinishedReceipts.mockResolvedValue(['completed']);

    setAppState('active');
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{ store: 'apple', receipt: 'completed' }]]);
  });

  it('reports nothing after unsubscribing', async () => {
    const { emitReceipt, listener, setAppState, unsubscribe } = await subscribeToTransactions();
    nativeBilling.getUnfinishedReceipts.mockResolvedValue(['completed']);

    unsubscribe();
    emitReceipt('renewal');
    setAppState('active');
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });
});

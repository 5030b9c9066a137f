import { api, type AccountResponse } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

const NO_ACCOUNTS: AccountResponse[] = [];

const selectAccountsQuery = api.endpoints.listAccounts.select();

function selectAccounts(state: RootState): AccountResponse[] {
  return selectAccountsQuery(state).data?.items ?? NO_ACCOUNTS;
}

/** Reads the cache, which the navigator keeps subscribed. */
export function useAccounts(): AccountResponse[] {
  return useAppSelector(selectAccounts);
}

export function useAccount(accountId: string): AccountResponse | undefined {
  return useAppSelector(state => selectAccounts(state).find(({ id }) => id === accountId));
}

import type {
  AccountAuthorizationResponse,
  AccountResponse,
  BeginAccountAuthorizationRequest,
  ListAccountsApiResponse,
  Provider,
  RenameAccountRequest,
} from '../../../../src/api/generated';
import { defineRoute, findRecord, type Route } from '../../route';
import { buildAccount, PERSONAL_ACCOUNT_ID } from './builders';

export function buildProviderAccount(provider: Provider): AccountResponse {
  return provider === 'gmail'
    ? buildAccount()
    : buildAccount({
        id: PERSONAL_ACCOUNT_ID,
        provider,
        address: 'alex.morgan@outlook.example',
        label: 'Personal',
        colorIndex: 1,
      });
}

export const accountRoutes: Route[] = [
  defineRoute<ListAccountsApiResponse>('GET /accounts', ({ records, faults }) => ({
    nextCursor: null,
    items: records.accounts.map(account =>
      faults.includes('expiredAccount') && account.id === PERSONAL_ACCOUNT_ID
        ? { ...account, status: 'expired', isWritable: false }
        : account,
    ),
  })),
  // There is no consent page: the flow returns at once, with the provider's name as its code.
  defineRoute<AccountAuthorizationResponse, BeginAccountAuthorizationRequest>(
    'POST /accounts/authorizations',
    ({ body }) => ({ authorizationUrl: `${body.returnUrl}?code=${body.provider}` }),
  ),
  defineRoute<AccountResponse, { code: Provider }>('POST /accounts', ({ records, body }) => {
    const account = buildProviderAccount(body.code);
    records.accounts = [...records.accounts.filter(({ id }) => id !== account.id), account];
    return account;
  }),
  defineRoute<AccountResponse, RenameAccountRequest>(
    'PATCH /accounts/{id}',
    ({ records, params, body }) => Object.assign(findRecord(records.accounts, params.id), body),
  ),
  defineRoute<AccountResponse>('POST /accounts/{id}/activate', ({ records, params }) =>
    Object.assign(findRecord(records.accounts, params.id), { pauseReason: null, isWritable: true }),
  ),
  defineRoute('DELETE /accounts/{id}', ({ records, params }) => {
    records.accounts = records.accounts.filter(({ id }) => id !== params.id);
  }),
];

import type {
  AccountResponse,
  ListAccountsApiResponse,
  UpdateUserRequest,
  UserResponse,
} from '../../../src/api/generated';
import { defineRoute, type Route } from '../route';

export const WORK_ACCOUNT_ID = 'account-work';
export const PERSONAL_ACCOUNT_ID = 'account-personal';

export interface CustomerRecords {
  me: UserResponse;
  accounts: AccountResponse[];
}

export function buildUser(overrides: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-alex',
    email: 'alex@northwind.example',
    name: 'Alex Morgan',
    timezone: 'Europe/London',
    workStart: '09:00',
    workEnd: '17:00',
    workingDays: [1, 2, 3, 4, 5],
    briefHour: 7,
    holidayRegion: 'GB-ENG',
    theme: 'system',
    teamId: null,
    role: 'individual',
    createdAt: '2026-11-02T09:00:00Z',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<AccountResponse> = {}): AccountResponse {
  return {
    id: WORK_ACCOUNT_ID,
    provider: 'gmail',
    address: 'alex@northwind.example',
    aliases: [],
    label: 'Work',
    colorIndex: 0,
    status: 'connected',
    pauseReason: null,
    isWritable: true,
    lastSyncAt: new Date().toISOString(),
    importProgress: null,
    ...overrides,
  };
}

export function createCustomerRecords(): CustomerRecords {
  const personalAccount = buildAccount({
    id: PERSONAL_ACCOUNT_ID,
    provider: 'outlook',
    address: 'alex.morgan@outlook.example',
    label: 'Personal',
    colorIndex: 1,
  });
  return { me: buildUser(), accounts: [buildAccount(), personalAccount] };
}

export const customerRoutes: Route[] = [
  defineRoute<UserResponse>('GET /me', ({ records }) => records.me),
  defineRoute<UserResponse, UpdateUserRequest>('PATCH /me', ({ records, body }) =>
    Object.assign(records.me, body),
  ),
  defineRoute<ListAccountsApiResponse>('GET /accounts', ({ records, faults }) => ({
    nextCursor: null,
    items: records.accounts.map(account =>
      faults.includes('expiredAccount') && account.id === PERSONAL_ACCOUNT_ID
        ? { ...account, status: 'expired', isWritable: false }
        : account,
    ),
  })),
];

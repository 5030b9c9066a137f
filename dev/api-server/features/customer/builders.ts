import type {
  AccountResponse,
  Policies,
  PurgePreviewResponse,
  ReceivedInvitationResponse,
  SubscriptionResponse,
  TeamResponse,
  Tier,
  UserResponse,
} from '../../../../src/api/generated';

export const WORK_ACCOUNT_ID = 'account-work';
export const PERSONAL_ACCOUNT_ID = 'account-personal';

export const DEFAULT_POLICIES: Policies = {
  autoSendAllowed: true,
  providers: ['gmail', 'outlook'],
  retentionDays: 365,
};

export const PURGE_PREVIEW: PurgePreviewResponse = {
  cutoff: '2026-10-14T09:41:00Z',
  messageCount: 42,
  draftCount: 1,
  eventCount: 0,
  briefCount: 0,
  memoryItemCount: 0,
  styleSampleCount: 0,
};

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

export function buildSubscription(tier: Tier): SubscriptionResponse {
  const isPaid = tier !== 'none';
  return {
    tier,
    period: isPaid ? 'month' : null,
    status: isPaid ? 'active' : null,
    store: isPaid ? 'fake' : null,
    renewsAt: isPaid ? '2027-02-02T09:00:00Z' : null,
    accessExpiresAt: isPaid ? '2027-02-02T09:00:00Z' : null,
    accountToken: 'account-token',
    limits: {
      maxAccountCount: isPaid ? 2 : 1,
      monthlyDraftCount: isPaid ? null : 20,
      hasScheduling: tier === 'worklife',
      hasTeams: tier === 'worklife',
    },
  };
}

export function buildTeam(overrides: Partial<TeamResponse> = {}): TeamResponse {
  return {
    id: 'team-northwind',
    name: 'Northwind',
    role: 'owner',
    policies: DEFAULT_POLICIES,
    memberCount: 2,
    members: [
      { id: 'user-alex', name: 'Alex Morgan', email: 'alex@northwind.example', role: 'owner' },
      { id: 'user-jonas', name: 'Jonas Weber', email: 'jonas@northwind.example', role: 'member' },
    ],
    invitations: [],
    ...overrides,
  };
}

export function buildReceivedInvitation(): ReceivedInvitationResponse {
  return {
    id: 'invitation-acme',
    teamName: 'Acme',
    inviterName: 'Priya Nair',
    inviterEmail: 'priya@acme.example',
    policies: { autoSendAllowed: false, providers: ['gmail'], retentionDays: 90 },
    invitedAt: '2027-01-11T09:00:00Z',
    expiresAt: '2027-01-25T09:00:00Z',
  };
}

import type {
  ExportLinkResponse,
  HolidayRegionResponse,
  PrivacyDetailsResponse,
  PurgePreviewResponse,
  TimeZoneResponse,
  UpdateUserRequest,
  UserResponse,
} from '../../../../src/api/generated';
import { defineRoute, type Route } from '../../route';
import { PURGE_PREVIEW } from './builders';

export const settingsRoutes: Route[] = [
  defineRoute<UserResponse>('GET /me', ({ records }) => records.me),
  defineRoute<UserResponse, UpdateUserRequest>('PATCH /me', ({ records, body }) =>
    Object.assign(records.me, body),
  ),
  defineRoute<TimeZoneResponse[]>('GET /time-zones', () => [
    { name: 'America/New_York', countryName: 'United States', utcOffsetMinutes: -300 },
    { name: 'America/Sao_Paulo', countryName: 'Brazil', utcOffsetMinutes: -180 },
    { name: 'Asia/Kolkata', countryName: 'India', utcOffsetMinutes: 330 },
    { name: 'Europe/London', countryName: 'United Kingdom', utcOffsetMinutes: 0 },
  ]),
  defineRoute<HolidayRegionResponse[]>('GET /holiday-regions', () => [
    { code: 'DE', name: 'Germany', countryName: 'Germany' },
    { code: 'DE-TH', name: 'Thüringen', countryName: 'Germany' },
    { code: 'GB-ENG', name: 'England', countryName: 'United Kingdom' },
  ]),
  defineRoute<PrivacyDetailsResponse>('GET /privacy', () => ({
    aiServiceName: 'Example AI',
    aiRegion: 'Paris, France',
    defaultRetentionDays: 365,
    termsUrl: 'https://dayfold.example/terms',
    privacyPolicyUrl: 'https://dayfold.example/privacy',
  })),
  defineRoute<PurgePreviewResponse>('GET /privacy/retention-preview', () => PURGE_PREVIEW),
  defineRoute<ExportLinkResponse>('POST /exports', () => ({
    url: 'https://dayfold.example/export.json',
    expiresAt: '2027-01-12T09:46:00Z',
  })),
  defineRoute('DELETE /account', ({ records }) => {
    records.accounts = [];
  }),
];

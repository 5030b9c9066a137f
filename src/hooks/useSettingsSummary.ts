import { useTranslation } from 'react-i18next';
import {
  useGetStyleProfileQuery,
  useGetSubscriptionQuery,
  useGetTeamMembershipQuery,
  useListAccountsQuery,
  useListHolidayRegionsQuery,
  type MembershipResponse,
} from '../api/generated';
import { useCurrentUser } from '../store/currentUser';
import { formatRetention } from '../utils/duration';
import { getTimeZoneCity } from '../utils/timeZones';
import { useDateFormat } from './useDateFormat';

/** The value that each Settings row shows; undefined until it has loaded. */
export function useSettingsSummary() {
  const { t } = useTranslation();
  const { formatClockRange } = useDateFormat();
  const { workStart, workEnd, timezone, holidayRegion } = useCurrentUser();
  const accounts = useListAccountsQuery().data?.items ?? [];
  const { data: styleProfile } = useGetStyleProfileQuery();
  const { data: subscription } = useGetSubscriptionQuery();
  const { data: membership } = useGetTeamMembershipQuery();
  const { data: regions } = useListHolidayRegionsQuery(undefined, {
    skip: holidayRegion === null,
    refetchOnMountOrArgChange: false,
  });

  function describeMembership({ team, receivedInvitations }: MembershipResponse): string {
    if (receivedInvitations.length > 0) {
      return t('team.invitationCount', { count: receivedInvitations.length });
    }
    return team?.name ?? t('team.none');
  }

  return {
    accounts: accounts.every(account => account.isWritable)
      ? String(accounts.length)
      : t('settings.accounts.needsAttention'),
    samples: styleProfile?.sampleCount.toString(),
    workingHours: formatClockRange(workStart, workEnd),
    timeZone: getTimeZoneCity(timezone),
    holidays: holidayRegion
      ? regions?.find(region => region.code === holidayRegion)?.name
      : t('settings.holidays.none'),
    subscription: subscription && t(`billing.tiers.${subscription.tier}`),
    team: membership && describeMembership(membership),
    retention: membership && formatRetention(membership.policies.retentionDays),
  };
}

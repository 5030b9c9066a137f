import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { useGetSubscriptionQuery } from '../../api/generated';
import type { FindTimeDefaults } from '../../hooks/useFindTime';
import { useUpgrade } from '../../hooks/useUpgrade';
import DayScreen, { type DaySelection } from '../../screens/DayScreen';
import FindTimeScreen from '../../screens/FindTimeScreen';
import { SHEET_OPTIONS, Stack } from '../stack';
import type { RouteProps, TabRouteProps } from '../types';

// A deep link can carry any text as its date.
const dateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(date => isValid(parseISO(date))),
);

export type DayTabParamList = {
  Day: DaySelection | undefined;
};

export type DayParamList = {
  FindTime: (FindTimeDefaults & { returnsToDay?: boolean }) | undefined;
};

export function DayRoute({ navigation, route: { params } }: TabRouteProps<'Day'>) {
  const { data: subscription } = useGetSubscriptionQuery();
  const { waitForUpgrade } = useUpgrade();

  async function handleFindTime(date?: string) {
    if (subscription && !subscription.limits.hasScheduling) {
      const reason = 'tier_limit_scheduling';
      navigation.navigate('Paywall', { reason });
      if (!(await waitForUpgrade(reason))) {
        return;
      }
    }
    navigation.navigate('FindTime', { date, returnsToDay: true });
  }

  return (
    <DayScreen
      selection={{ ...params, date: v.is(dateSchema, params?.date) ? params.date : undefined }}
      onSelect={navigation.setParams}
      onFindTime={handleFindTime}
      onOpenDraft={draftId => navigation.navigate('Compose', { draftId })}
      onOpenThread={threadId => navigation.navigate('Thread', { threadId })}
      onOpenAccounts={() => navigation.navigate('Accounts')}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}

function FindTimeRoute({ navigation, route: { params = {} } }: RouteProps<'FindTime'>) {
  function handleBook(date: string, proposalId: string) {
    if (params.returnsToDay) {
      navigation.popTo('Tabs', { screen: 'Day', params: { date, proposalId } });
    } else {
      navigation.goBack();
    }
  }

  return <FindTimeScreen defaults={params} onBook={handleBook} onClose={navigation.goBack} />;
}

export const dayRoutes = (
  <Stack.Screen name="FindTime" component={FindTimeRoute} options={SHEET_OPTIONS} />
);

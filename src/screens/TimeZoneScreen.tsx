import { tzOffset } from '@date-fns/tz';
import { useTranslation } from 'react-i18next';
import { useListTimeZonesQuery, type TimeZoneResponse } from '../api/generated';
import SearchableChoices, { type Choice } from '../components/settings/SearchableChoices';
import { Screen, StackHeader } from '../components/ui';
import { useDeviceTimeZone } from '../hooks/useDeviceTimeZone';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { useCurrentUser } from '../store/currentUser';
import { formatUtcOffset, getTimeZoneCity } from '../utils/timeZones';

/** `name` may be an alias, such as Asia/Calcutta, which the server accepts but does not list. */
function resolveTimeZone(timeZones: TimeZoneResponse[], name: string): TimeZoneResponse {
  const listedTimeZone = timeZones.find(timeZone => timeZone.name === name);
  return (
    listedTimeZone ?? { name, countryName: null, utcOffsetMinutes: tzOffset(name, new Date()) }
  );
}

interface Props {
  onBack: () => void;
}

export default function TimeZoneScreen({ onBack }: Props) {
  const { t } = useTranslation();
  const { timezone } = useCurrentUser();
  const deviceTimeZone = useDeviceTimeZone();
  const updateSettings = useUpdateSettings();
  const query = useListTimeZonesQuery();

  function buildChoice({ name, countryName, utcOffsetMinutes }: TimeZoneResponse): Choice<string> {
    const deviceNote = name === deviceTimeZone && t('settings.timeZone.device');
    return {
      value: name,
      label: getTimeZoneCity(name),
      detail: [countryName, formatUtcOffset(utcOffsetMinutes), deviceNote]
        .filter(Boolean)
        .join(' · '),
    };
  }

  function buildChoices(timeZones: TimeZoneResponse[]): Choice<string>[] {
    const pinnedNames = [...new Set([timezone, deviceTimeZone])];
    return [
      ...pinnedNames.map(name => resolveTimeZone(timeZones, name)),
      ...timeZones.filter(({ name }) => !pinnedNames.includes(name)),
    ].map(buildChoice);
  }

  function handleChange(selectedTimeZone: string) {
    updateSettings({ timezone: selectedTimeZone });
    onBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.timeZone.title')} onBack={onBack} />}
      isScrollable={false}
    >
      <SearchableChoices
        query={query}
        buildChoices={buildChoices}
        searchLabel={t('settings.timeZone.search')}
        noMatchMessage={t('settings.timeZone.noMatch')}
        value={timezone}
        onChange={handleChange}
      />
    </Screen>
  );
}

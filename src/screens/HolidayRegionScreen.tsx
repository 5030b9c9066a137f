import { useTranslation } from 'react-i18next';
import { useListHolidayRegionsQuery, type HolidayRegionResponse } from '../api/generated';
import SearchableChoices, { type Choice } from '../components/settings/SearchableChoices';
import { Screen, StackHeader } from '../components/ui';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { useCurrentUser } from '../store/currentUser';

interface Props {
  onBack: () => void;
}

export default function HolidayRegionScreen({ onBack }: Props) {
  const { t } = useTranslation();
  const { holidayRegion } = useCurrentUser();
  const updateSettings = useUpdateSettings();
  const query = useListHolidayRegionsQuery();

  function buildChoices(regions: HolidayRegionResponse[]): Choice<string | null>[] {
    return [
      {
        value: null,
        label: t('settings.holidays.none'),
        detail: t('settings.holidays.noneDetail'),
      },
      ...regions.map(({ code, name, countryName }) => ({
        value: code,
        label: name,
        detail: code.includes('-') ? countryName : t('settings.holidays.national'),
      })),
    ];
  }

  function handleChange(regionCode: string | null) {
    updateSettings({ holidayRegion: regionCode });
    onBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.holidays.title')} onBack={onBack} />}
      isScrollable={false}
    >
      <SearchableChoices
        query={query}
        buildChoices={buildChoices}
        searchLabel={t('settings.holidays.search')}
        noMatchMessage={t('settings.holidays.noMatch')}
        value={holidayRegion}
        onChange={handleChange}
      />
    </Screen>
  );
}

import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import WeekdayPicker from '../components/settings/WeekdayPicker';
import {
  Banner,
  Button,
  DateTimeField,
  OfflineBanner,
  Screen,
  Section,
  StackHeader,
  UnsavedChangesGuard,
} from '../components/ui';
import { useWorkingHoursForm } from '../hooks/useWorkingHoursForm';
import { useCurrentUser } from '../store/currentUser';
import { getTimeZoneCity } from '../utils/timeZones';

const TIME_FIELDS = ['workStart', 'workEnd'] as const;

interface Props {
  onBack: () => void;
}

export default function WorkingHoursScreen({ onBack }: Props) {
  const { t } = useTranslation();
  const city = getTimeZoneCity(useCurrentUser().timezone);
  const { control, errors, hasUnsavedChanges, isSaving, submitForm } = useWorkingHoursForm(onBack);

  return (
    <Screen
      header={<StackHeader title={t('settings.workingHours.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('common.save')}
          size="large"
          isBusy={isSaving}
          isDisabled={!hasUnsavedChanges}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner message={t('settings.offline')} />
      <Section
        title={t('settings.workingHours.hours')}
        footnote={t('settings.workingHours.hoursFootnote', { city })}
      >
        {TIME_FIELDS.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'workEnd' }}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="time"
                label={t(`settings.workingHours.${name}`)}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Section>
      <Section title={t('settings.workingHours.days')}>
        <Controller
          control={control}
          name="workingDays"
          render={({ field }) => <WeekdayPicker value={field.value} onChange={field.onChange} />}
        />
        {errors.workingDays?.message ? (
          <Banner tone="error" message={errors.workingDays.message} />
        ) : null}
      </Section>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

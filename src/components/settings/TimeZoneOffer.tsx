import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useCurrentUser } from '../../store/currentUser';
import { selectAcknowledgedTimeZone, timeZoneAcknowledged } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSheetOpen } from '../../store/toastSlice';
import { getTimeZoneCity } from '../../utils/timeZones';
import { ConfirmDialog } from '../ui';

/** Offers, once per change of the device's time zone, to make it the user's. */
export default function TimeZoneOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const updateSettings = useUpdateSettings();
  const userTimeZone = useCurrentUser().timezone;
  const deviceTimeZone = useDeviceTimeZone();
  const acknowledgedTimeZone = useAppSelector(selectAcknowledgedTimeZone);
  const isOffline = useAppSelector(selectIsOffline);
  // iOS cannot present this dialog while a sheet is presented.
  const isSheetOpen = useAppSelector(selectIsSheetOpen);
  const needsAnswer =
    acknowledgedTimeZone !== null &&
    deviceTimeZone !== acknowledgedTimeZone &&
    deviceTimeZone !== userTimeZone;

  useEffect(() => {
    if (!needsAnswer) {
      dispatch(timeZoneAcknowledged(deviceTimeZone));
    }
  }, [dispatch, deviceTimeZone, needsAnswer]);

  if (!needsAnswer || isOffline || isSheetOpen) {
    return null;
  }
  const city = getTimeZoneCity(deviceTimeZone);
  return (
    <ConfirmDialog
      title={t('settings.timeZone.offerTitle', { city })}
      message={t('settings.timeZone.offerMessage')}
      confirmLabel={t('settings.timeZone.offerConfirm', { city })}
      cancelLabel={t('settings.timeZone.offerCancel', { city: getTimeZoneCity(userTimeZone) })}
      onConfirm={() => updateSettings({ timezone: deviceTimeZone })}
      onCancel={() => dispatch(timeZoneAcknowledged(deviceTimeZone))}
    />
  );
}

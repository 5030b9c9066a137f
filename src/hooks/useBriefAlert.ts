import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_PREFIX } from '../navigation/linking';
import { useServices } from '../services/ServicesContext';
import { selectIsInForeground } from '../store/connectivitySlice';
import { useCurrentUser } from '../store/currentUser';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { permissionReported, selectNotificationPermission } from '../store/notificationSlice';
import { getNextBriefTime } from '../utils/briefTime';

/** Keeps the daily notification scheduled at the user's brief hour, in the user's time zone. */
export function useBriefAlert(): void {
  const { t } = useTranslation();
  const { crashReporter, push } = useServices();
  const { briefHour, timezone: timeZone } = useCurrentUser();
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector(selectIsInForeground);
  const permission = useAppSelector(selectNotificationPermission);

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isInForeground) {
      push
        .getPermission()
        .then(value => dispatch(permissionReported(value)), crashReporter.reportError);
    }
  }, [crashReporter, dispatch, isInForeground, push]);

  // The phone holds a limited number of days, so each return to the foreground extends the schedule.
  useEffect(() => {
    if (!isInForeground || permission !== 'granted') {
      return;
    }
    const payload = {
      id: 'daily-brief',
      title: t('brief.alert.title'),
      body: t('brief.alert.body'),
      url: `${LINK_PREFIX}brief`,
    };
    const firstTime = getNextBriefTime(new Date(), briefHour, timeZone);
    push
      .scheduleLocal(firstTime, payload, { frequency: 'daily', timeZone })
      .catch(crashReporter.reportError);
  }, [briefHour, crashReporter, isInForeground, permission, push, t, timeZone]);
}

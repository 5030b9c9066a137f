import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PushPayload } from '../services/push';
import { useServices } from '../services/ServicesContext';
import { LINK_PREFIX } from './linking';

export function useNotificationLinks(): void {
  const { push } = useServices();
  const linkTo = useLinkTo();

  const openNotification = useEffectEvent((payload: PushPayload | null) => {
    if (payload) {
      linkTo(payload.url.replace(LINK_PREFIX, '/'));
    }
  });

  useEffect(() => {
    push.getInitialMessage().then(payload => openNotification(payload));
    return push.onMessage(payload => openNotification(payload));
  }, [push]);
}

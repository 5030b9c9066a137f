import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

/** Opens a URL outside the app, and says so if the device cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToast();

  return useCallback(
    url =>
      links.openUrl(url).catch(() => showToast({ message: t('common.linkFailed'), icon: 'error' })),
    [links, showToast, t],
  );
}

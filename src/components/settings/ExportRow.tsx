import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useCreateExportLinkMutation } from '../../api/generated';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../ui';

export default function ExportRow() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast, showError } = useToast();
  const [createExportLink, { isLoading }] = useCreateExportLinkMutation();

  async function handlePress() {
    try {
      const { url } = await createExportLink().unwrap();
      await links.openUrl(url);
      showToast({ message: t('settings.export.started') });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <ListRow
      icon={Download}
      title={t('settings.export.title')}
      isDisabled={isLoading}
      onPress={handlePress}
    />
  );
}

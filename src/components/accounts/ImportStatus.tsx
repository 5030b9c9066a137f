import { useTranslation } from 'react-i18next';
import type { ImportProgress } from '../../api/generated';
import { Column, ProgressBar, Text } from '../ui';

interface Props {
  address: string;
  progress: ImportProgress;
}

export default function ImportStatus({ address, progress }: Props) {
  const { t } = useTranslation();
  const { importedCount } = progress;
  // The provider's total is an estimate, which the import can exceed.
  const totalCount = Math.max(progress.totalCount, importedCount, 1);

  return (
    <Column $gap="sm">
      <ProgressBar
        label={t('settings.accounts.importLabel', { address })}
        progress={importedCount / totalCount}
      />
      <Text variant="detail" color="labelSecondary" isTabular>
        {importedCount === 0
          ? t('settings.accounts.importStarting')
          : t('settings.accounts.importProgress', { importedCount, totalCount })}
      </Text>
    </Column>
  );
}

import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import type { AccountResponse } from '../../api/generated';
import { Banner, Card, ProgressBar, Row, Text } from '../ui';

interface Props {
  account: AccountResponse;
  onReconnect: () => void;
  onManage: () => void;
}

/** Says that an account is paused, signed out or still importing. */
export default function AccountNotice({ account, onReconnect, onManage }: Props) {
  const { t } = useTranslation();
  const { label, status, pauseReason, importProgress } = account;

  if (pauseReason) {
    return (
      <Banner
        icon={CirclePause}
        message={t(`inbox.banners.paused.${pauseReason}`, { label })}
        action={{ label: t('inbox.banners.manage'), onPress: onManage }}
      />
    );
  }
  if (status !== 'connected') {
    return (
      <Banner
        message={t(`inbox.banners.${status === 'error' ? 'notSyncing' : 'signedOut'}`, { label })}
        action={{ label: t('inbox.banners.reconnect'), onPress: onReconnect }}
      />
    );
  }
  if (!importProgress) {
    return null;
  }

  const { importedCount, totalCount } = importProgress;
  const title = t('inbox.banners.importing', { label });
  return (
    <Card $gap="sm">
      <Row $gap="sm" $justify="space-between" $wrap>
        <Text variant="detail" weight="semibold">
          {title}
        </Text>
        {totalCount > 0 && (
          <Text variant="detail" color="labelSecondary" isTabular>
            {t('inbox.banners.importedCount', { importedCount, totalCount })}
          </Text>
        )}
      </Row>
      <ProgressBar
        label={title}
        progress={importedCount / Math.max(totalCount, importedCount, 1)}
      />
    </Card>
  );
}

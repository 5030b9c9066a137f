import { useTranslation } from 'react-i18next';
import { useGetTeamTimeSavedQuery } from '../../api/generated';
import { radius } from '../../theme';
import { formatDuration } from '../../utils/duration';
import { Banner, Skeleton, SkeletonShape, Text } from '../ui';

export default function TeamTimeSaved() {
  const { t } = useTranslation();
  const { data, isError, refetch } = useGetTeamTimeSavedQuery();

  if (data) {
    return <Text variant="display">{formatDuration(data.currentWeekMinutes)}</Text>;
  }
  if (isError) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Banner tone="neutral" message={t('common.loadFailed')} action={retryAction} />;
  }
  return (
    <Skeleton>
      <SkeletonShape width={160} height={44} borderRadius={radius.tile} />
    </Skeleton>
  );
}

import { useTranslation } from 'react-i18next';
import type { ActionTotal } from '../../api/generated';
import { formatDuration } from '../../utils/duration';
import { ListCard, ListRow, Text } from '../ui';
import { ACTION_STYLES } from './actionStyles';

interface Props {
  totals: ActionTotal[];
}

export default function ActionBreakdown({ totals }: Props) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {totals.map(({ actionType, actionCount, minutes }) => (
        <ListRow
          key={actionType}
          {...ACTION_STYLES[actionType]}
          title={t(`insights.actions.${actionType}.title`)}
          detail={t(`insights.actions.${actionType}.count`, { count: actionCount })}
          indicator={
            <Text weight="semibold" isTabular>
              {formatDuration(minutes)}
            </Text>
          }
        />
      ))}
    </ListCard>
  );
}

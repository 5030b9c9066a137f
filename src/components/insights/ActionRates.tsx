import { useTranslation } from 'react-i18next';
import type { ActionTotal } from '../../api/generated';
import { ListCard, ListRow } from '../ui';
import { ACTION_STYLES } from './actionStyles';

interface Props {
  totals: ActionTotal[];
}

export default function ActionRates({ totals }: Props) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {totals.map(({ actionType, minutesPerAction }) => (
        <ListRow
          key={actionType}
          {...ACTION_STYLES[actionType]}
          title={t(`insights.actions.${actionType}.title`)}
          detail={t(`insights.actions.${actionType}.rate`, { minutes: minutesPerAction })}
        />
      ))}
    </ListCard>
  );
}

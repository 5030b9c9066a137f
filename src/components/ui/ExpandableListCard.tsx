import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListCard from './ListCard';
import ListRow from './ListRow';

interface Props {
  collapsedRowCount?: number;
  children: ReactElement[];
}

/** A `ListCard` that holds back the end of a long list behind a "Show all" row. */
export default function ExpandableListCard({ collapsedRowCount = 5, children: rows }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, collapsedRowCount);

  return (
    <ListCard>
      {visibleRows}
      {visibleRows.length < rows.length && (
        <ListRow
          title={t('common.showAll', { count: rows.length })}
          titleColor="primary"
          indicator={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

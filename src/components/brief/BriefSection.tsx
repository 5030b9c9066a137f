import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyCard, ExpandableListCard, Section, type IconComponent } from '../ui';

const COLLAPSED_ROW_COUNT = 8;

interface Props {
  title: string;
  emptyIcon: IconComponent;
  emptyMessage: string;
  children: ReactElement[];
}

export default function BriefSection({ title, emptyIcon, emptyMessage, children: rows }: Props) {
  return (
    <View role="region" aria-label={title}>
      <Section title={title}>
        {rows.length === 0 ? (
          <EmptyCard icon={emptyIcon} message={emptyMessage} />
        ) : (
          <ExpandableListCard collapsedRowCount={COLLAPSED_ROW_COUNT}>{rows}</ExpandableListCard>
        )}
      </Section>
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import CardSlice from './CardSlice';
import VirtualList, { type VirtualListProps } from './VirtualList';

type ListProp =
  'ref' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached';

interface Props<Item> extends Pick<VirtualListProps<Item>, ListProp> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A `ListCard` for hundreds of rows. It scrolls itself. */
export default function VirtualListCard<Item>({
  items,
  getKey,
  renderRow,
  ...listProps
}: Props<Item>) {
  return (
    <VirtualList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <CardSlice $isFirst={index === 0} $isLast={index === items.length - 1}>
          <CellContent $isFirst={index === 0}>{renderRow(item)}</CellContent>
        </CardSlice>
      )}
    />
  );
}

// The offset clips the separator above the first row.
const CellContent = styled.View<{ $isFirst: boolean }>`
  margin-top: ${({ $isFirst }) => ($isFirst ? -1 : 0)}px;
`;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

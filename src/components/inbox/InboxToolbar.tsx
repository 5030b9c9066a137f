import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccounts } from '../../hooks/useAccounts';
import type { Inbox } from '../../hooks/useInbox';
import { getAccountTone } from '../../theme';
import { Button, FilterPill, Row } from '../ui';

// A scroll view clips its children's `hitSlop`, so it is taller than the pills.
const HIT_SLOP = 6;

interface Props {
  inbox: Inbox;
  onOpenReview: () => void;
}

export default function InboxToolbar({ inbox, onOpenReview }: Props) {
  const { selectedAccountId: accountId, threads, summaryQuery, selectAccount } = inbox;
  const { t } = useTranslation();
  const accounts = useAccounts();
  const reviewCount = summaryQuery.data?.reviewCount ?? 0;
  const canFilter = accounts.length > 1 && (accountId !== undefined || Boolean(threads?.length));

  if (!canFilter && (!threads || reviewCount === 0)) {
    return null;
  }
  return (
    <Row $gap="sm" $justify="flex-end">
      {canFilter && (
        <FilterScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
        >
          <Filters role="radiogroup" $gap="sm">
            <FilterPill
              label={t('inbox.allAccounts')}
              isSelected={accountId === undefined}
              onPress={() => selectAccount(undefined)}
            />
            {accounts.map(({ id, label, colorIndex }) => (
              <FilterPill
                key={id}
                label={label}
                dotTone={getAccountTone(colorIndex)}
                isSelected={id === accountId}
                onPress={() => selectAccount(id)}
              />
            ))}
          </Filters>
        </FilterScrollView>
      )}
      {reviewCount > 0 && (
        <Button
          size="small"
          variant="tinted"
          icon={Layers}
          label={t('inbox.review', { count: reviewCount })}
          onPress={onOpenReview}
        />
      )}
    </Row>
  );
}

const FilterScrollView = styled.ScrollView`
  margin: -${HIT_SLOP}px 0;
`;

const Filters = styled(Row)`
  padding: ${HIT_SLOP}px 0;
`;

import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccounts } from '../../hooks/useAccounts';
import type { Inbox } from '../../hooks/useInbox';
import { useReviewCards } from '../../hooks/useReviewCards';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { getAccountTone } from '../../theme';
import { Button, FilterPill, Row } from '../ui';

interface Props {
  inbox: Inbox;
  onOpenReview: () => void;
}

export default function InboxToolbar({ inbox, onOpenReview }: Props) {
  const { selectedAccountId: accountId, threads, selectAccount } = inbox;
  const { t } = useTranslation();
  const accounts = useAccounts();
  const isNarrow = useIsNarrowWindow();
  const gap = isNarrow ? 'xs' : 'sm';
  const reviewCount = useReviewCards().cards?.length ?? 0;
  const canFilter = accounts.length > 1 && (accountId !== undefined || Boolean(threads?.length));

  if (!canFilter && (!threads || reviewCount === 0)) {
    return null;
  }
  return (
    <Row $gap={gap} $justify="flex-end" $wrap>
      {canFilter && (
        <Filters role="radiogroup" $gap={gap} $wrap>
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
      )}
      {reviewCount > 0 && (
        <Button
          size={canFilter ? 'small' : 'medium'}
          variant="tinted"
          fillsRow={!canFilter}
          icon={isNarrow && canFilter ? undefined : Layers}
          label={t(canFilter ? 'inbox.review' : 'brief.review', { count: reviewCount })}
          onPress={onOpenReview}
        />
      )}
    </Row>
  );
}

const Filters = styled(Row)`
  flex-grow: 1;
  max-width: 100%;
`;

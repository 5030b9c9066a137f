import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { SearchResult } from '../../api/generated';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getColor, spacing } from '../../theme';
import ThreadAvatar from '../inbox/ThreadAvatar';
import { Column, Icon, Row, Text, Touchable } from '../ui';
import HighlightedText from './HighlightedText';

interface Props {
  result: SearchResult;
  onPress: () => void;
}

export default function SearchResultRow({ result, onPress }: Props) {
  const { t } = useTranslation();
  const { formatListTime } = useDateFormat();

  return (
    <Container onPress={() => onPress()}>
      <Leading>
        <ThreadAvatar participant={result.correspondent} accountId={result.accountId} />
      </Leading>
      <Body>
        <Row $gap="sm">
          <Column $fill>
            <HighlightedText
              prefix={result.isOutgoing ? t('search.toPrefix') : undefined}
              segments={result.correspondentSegments}
              fallback={t('inbox.unknownSender')}
              weight="semibold"
              numberOfLines={1}
            />
          </Column>
          {result.hasAttachments && <Icon icon={Paperclip} size={14} color="labelTertiary" />}
          <Text variant="detail" color="labelTertiary" isTabular>
            {formatListTime(result.receivedAt)}
          </Text>
        </Row>
        <HighlightedText
          segments={result.subjectSegments}
          fallback={t('inbox.noSubject')}
          numberOfLines={1}
        />
        <HighlightedText
          segments={result.excerptSegments}
          variant="detail"
          color="labelSecondary"
          numberOfLines={2}
        />
      </Body>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
`;

const Leading = styled.View`
  padding: ${spacing.md}px ${spacing.md}px 0 ${spacing.lg}px;
`;

const Body = styled.View`
  flex: 1;
  gap: 2px;
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.md}px 0;
  border-top-width: 1px;
  border-top-color: ${getColor('separator')};
`;

import Brain from 'lucide-react-native/icons/brain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ThreadMemoryResponse } from '../../api/generated';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { getFirstName } from '../../utils/participant';
import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '../ui';
import PanelCommitment from './PanelCommitment';
import ThreadSummary from './ThreadSummary';

const SENTENCE_END = /[.!?。]$/;

interface Props {
  memory: ThreadMemoryResponse;
  onOpenPerson: (address: string) => void;
}

export default function MemoryPanel({ memory, onOpenPerson }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(true);
  const { person, summary, facts, commitments } = memory;

  if (!person || (!summary && facts.length === 0 && commitments.length === 0)) {
    return null;
  }
  const factSentences = facts.map(({ content }) =>
    SENTENCE_END.test(content) ? content : `${content}.`,
  );

  return (
    <Container>
      <Header>
        <PersonLink onPress={() => onOpenPerson(person.address)}>
          <Icon icon={Brain} size={16} color="secondary" />
          <Title variant="detail" weight="semibold" numberOfLines={1}>
            {t('memory.panel.title', { name: getFirstName(person) })}
          </Title>
          <Icon icon={ChevronRight} size={14} color="labelTertiary" />
        </PersonLink>
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={t(isExpanded ? 'memory.panel.collapse' : 'memory.panel.expand')}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Header>
      {isExpanded && (
        <Body $gap="md">
          {facts.length > 0 && (
            <Text variant="detail" color="labelSecondary">
              {factSentences.join(' ')}
            </Text>
          )}
          {commitments.map(commitment => (
            <PanelCommitment key={commitment.id} commitment={commitment} />
          ))}
          {summary && <ThreadSummary summary={summary} />}
        </Body>
      )}
    </Container>
  );
}

const Container = styled(Card)`
  padding: 0;
`;

const Header = styled(Row)`
  padding: 0 ${spacing.sm}px 0 ${spacing.lg}px;
`;

const PersonLink = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 2px;
  min-height: ${MIN_TARGET_SIZE}px;
`;

const Title = styled(Text)`
  flex-shrink: 1;
  margin-left: 6px;
`;

const Body = styled(Column)`
  margin-top: -${spacing.xs}px;
  padding: 0 ${spacing.lg}px ${spacing.md}px;
`;

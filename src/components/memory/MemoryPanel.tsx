import Brain from 'lucide-react-native/icons/brain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MemoryItemResponse, ThreadMemoryResponse } from '../../api/generated';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { getFirstName } from '../../utils/participant';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';
import PanelCommitment from './PanelCommitment';
import ThreadSummary from './ThreadSummary';

// The panel starts small, so that the message stays in view above the editor.
const COLLAPSED_FACT_COUNT = 2;
const COLLAPSED_COMMITMENT_COUNT = 1;
const SENTENCE_END = /[.!?。]$/;

interface Props {
  memory: ThreadMemoryResponse;
  onOpenPerson: (address: string) => void;
}

function collapseMemory(memory: ThreadMemoryResponse): ThreadMemoryResponse {
  return {
    ...memory,
    summary: null,
    facts: memory.facts.slice(0, COLLAPSED_FACT_COUNT),
    commitments: memory.commitments.slice(0, COLLAPSED_COMMITMENT_COUNT),
  };
}

function countItems({ summary, facts, commitments }: ThreadMemoryResponse): number {
  return facts.length + commitments.length + (summary ? 1 : 0);
}

function formatSentence({ content }: MemoryItemResponse): string {
  return SENTENCE_END.test(content) ? content : `${content}.`;
}

export default function MemoryPanel({ memory, onOpenPerson }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { person } = memory;

  if (!person || countItems(memory) === 0) {
    return null;
  }
  const collapsedMemory = collapseMemory(memory);
  const hiddenCount = countItems(memory) - countItems(collapsedMemory);
  const visibleMemory = isExpanded ? memory : collapsedMemory;
  const { summary, facts, commitments } = visibleMemory;

  return (
    <Container>
      <Row>
        <PersonLink onPress={() => onOpenPerson(person.address)}>
          <Icon icon={Brain} size={16} color="secondary" />
          <Title variant="detail" weight="semibold" numberOfLines={1}>
            {t('memory.panel.title', { name: getFirstName(person) })}
          </Title>
          <Icon icon={ChevronRight} size={14} color="labelTertiary" />
        </PersonLink>
        {hiddenCount > 0 && (
          <HeaderButton aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
            <Text variant="detail" color="labelSecondary">
              {isExpanded
                ? t('memory.panel.collapse')
                : t('memory.panel.expand', { count: hiddenCount })}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="labelTertiary" />
          </HeaderButton>
        )}
      </Row>
      {countItems(visibleMemory) > 0 && (
        <Body $gap="md">
          {facts.length > 0 && (
            <Text variant="detail" color="labelSecondary">
              {facts.map(formatSentence).join(' ')}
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

const HeaderButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 2px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 0 ${spacing.lg}px;
`;

const PersonLink = styled(HeaderButton)`
  flex: 1;
`;

const Title = styled(Text)`
  flex-shrink: 1;
  margin-left: 6px;
`;

const Body = styled(Column)`
  margin-top: -${spacing.xs}px;
  padding: 0 ${spacing.lg}px ${spacing.md}px;
`;

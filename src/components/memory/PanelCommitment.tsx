import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MemoryItemResponse } from '../../api/generated';
import { isOverdue, useCommitmentText } from '../../hooks/useCommitmentText';
import { getFirstName } from '../../utils/participant';
import { Chip, Row, Text } from '../ui';
import CommitmentCheckbox from './CommitmentCheckbox';

interface Props {
  commitment: MemoryItemResponse;
}

export default function PanelCommitment({ commitment }: Props) {
  const { t } = useTranslation();
  const { getDueLabel } = useCommitmentText();
  const { content, direction, dueAt, person, status } = commitment;
  const isOpen = status === 'open';

  return (
    <Row $gap="sm">
      <CommitmentCheckbox commitment={commitment} />
      <Row $gap="xs" $fill $wrap>
        <Content variant="detail" weight="medium" color={isOpen ? 'label' : 'labelTertiary'}>
          {direction === 'owed_by_user'
            ? t('memory.panel.owedByUser', { content })
            : t('memory.panel.owedToUser', { content, name: getFirstName(person) })}
        </Content>
        {isOpen && dueAt !== null && (
          <Chip label={getDueLabel(dueAt)} tone={isOverdue(commitment) ? 'error' : 'neutral'} />
        )}
      </Row>
    </Row>
  );
}

const Content = styled(Text)`
  flex: 1 0 50%;
`;

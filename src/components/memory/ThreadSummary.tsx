import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { MemoryItemResponse } from '../../api/generated';
import { getColor, MIN_TARGET_SIZE, radius, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import MemoryItemMenu from './MemoryItemMenu';

interface Props {
  summary: MemoryItemResponse;
}

export default function ThreadSummary({ summary }: Props) {
  const { t } = useTranslation();

  return (
    <MemoryItemMenu item={summary}>
      {openMenu => (
        <Inset onPress={openMenu}>
          <Content variant="detail" color="labelSecondary">
            <Text variant="detail" weight="semibold">
              {t('memory.panel.summary')}
            </Text>{' '}
            {summary.content}
          </Content>
          <Icon icon={Ellipsis} size={16} color="labelTertiary" />
        </Inset>
      )}
    </MemoryItemMenu>
  );
}

const Inset = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: ${spacing.sm}px 10px;
  border-radius: ${radius.tile}px;
  background-color: ${getColor('inset')};
`;

const Content = styled(Text)`
  flex: 1;
`;

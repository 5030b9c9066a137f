import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { spacing } from '../../theme';
import IconButton from './IconButton';
import { Row } from './layout';
import Text from './Text';

interface Props {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

export default function StackHeader({ title, onBack, onClose, actions }: Props) {
  const { t } = useTranslation();

  return (
    <Container $gap="sm">
      <Row $fill={Boolean(title)}>
        {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      </Row>
      {title ? (
        <Title role="heading" variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Title>
      ) : null}
      <Row $gap="sm" $justify="flex-end" $fill>
        {actions}
      </Row>
    </Container>
  );
}

const Container = styled(Row)`
  min-height: 58px;
  padding: ${spacing.sm}px ${spacing.lg}px 10px;
`;

const Title = styled(Text)`
  max-width: 60%;
`;

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useCurrentUser } from '../../store/currentUser';
import { getHitSlop, spacing } from '../../theme';
import Avatar from './Avatar';
import { Column, Row } from './layout';
import Text from './Text';
import Touchable from './Touchable';

const AVATAR_SIZE = 40;

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onOpenSettings: () => void;
}

export default function TabHeader({ title, subtitle, actions, onOpenSettings }: Props) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isNarrow = useIsNarrowWindow();

  const subtitleText = (
    <Subtitle variant="detail" color="labelSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {subtitle}
    </Subtitle>
  );

  return (
    <Container>
      <Row>
        <Column $fill>
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          {!isNarrow && subtitleText}
        </Column>
        <Row $gap={isNarrow ? 'xs' : 'sm'}>
          {actions}
          <Touchable
            aria-label={t('common.settings')}
            hitSlop={getHitSlop(AVATAR_SIZE)}
            onPress={() => onOpenSettings()}
          >
            <Avatar name={user.name || user.email} size={AVATAR_SIZE} tone="primary" />
          </Touchable>
        </Row>
      </Row>
      {isNarrow && subtitleText}
    </Container>
  );
}

const Container = styled.View`
  padding: 10px ${spacing.lg}px ${spacing.md}px ${spacing.xl}px;
`;

// The reserved line keeps the title still when the subtitle arrives with the data.
const Subtitle = styled(Text)`
  min-height: 18px;
`;

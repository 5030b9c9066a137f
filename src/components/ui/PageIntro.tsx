import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { Column } from './layout';
import Text from './Text';

interface Props {
  title: string;
  /** Text, which may nest further `Text`. */
  children: ReactNode;
}

/** The large title and lead paragraph of a screen whose header has no title. */
export default function PageIntro({ title, children }: Props) {
  const isShort = useIsShortWindow();

  return (
    <Container $gap="sm">
      <Text role="heading" variant={isShort ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="labelSecondary">{children}</Text>
    </Container>
  );
}

const Container = styled(Column)`
  padding: 0 ${spacing.sm}px ${spacing.sm}px;
`;

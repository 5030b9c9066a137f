import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { getColor, radius, spacing } from '../../theme';
import { Column, Row } from './layout';
import RadioMark from './RadioMark';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  /** Ends the title row, which moves the radio mark to its start. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export default function OptionCard({
  title,
  detail,
  isSelected,
  onPress,
  trailing,
  children,
}: Props) {
  const mark = <RadioMark isSelected={isSelected} />;

  return (
    <Container
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      $isSelected={isSelected}
    >
      <Row $gap="md">
        {trailing && mark}
        <Column $fill>
          <Text variant={detail ? 'body' : 'cardTitle'} weight="semibold">
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" color="labelSecondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        <Trailing>{trailing ?? mark}</Trailing>
      </Row>
      {children}
    </Container>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.lg}px;
  border: 1px solid ${({ $isSelected }) => getColor($isSelected ? 'primary' : 'separator')};
  border-radius: ${radius.card}px;
  background-color: ${getColor('card')};
`;

const Trailing = styled.View`
  max-width: 45%;
`;

import type { FlexStyle } from 'react-native';
import styled from 'styled-components/native';
import { getColor, radius, spacing, type ColorName, type Spacing } from '../../theme';

interface FlexProps {
  $gap?: Spacing;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  $fill?: boolean;
}

export const Column = styled.View<FlexProps>`
  gap: ${({ $gap }) => ($gap ? spacing[$gap] : 0)}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $fill }) => $fill && 'flex: 1;'}
`;

/**
 * With `$wrap`, a child that has a flex basis must not shrink: Yoga ignores the basis of a row's only
 * child that both grows and shrinks, so the row would wrap in a browser but not on a phone.
 */
export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({ $align = 'center' }) => $align};
`;

export const Card = styled(Column)<{ $color?: ColorName }>`
  padding: ${spacing.lg}px;
  border-radius: ${radius.card}px;
  background-color: ${({ $color = 'card' }) => getColor($color)};
`;

export const Separator = styled.View`
  height: 1px;
  background-color: ${getColor('separator')};
`;

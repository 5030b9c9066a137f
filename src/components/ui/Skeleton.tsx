import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { getColor, radius, spacing } from '../../theme';
import { Column, Row } from './layout';
import ListCard from './ListCard';

const PULSE: CSSAnimationProperties = {
  animationName: { to: { opacity: 0.55 } },
  animationDirection: 'alternate',
  animationDuration: '900ms',
  animationIterationCount: 'infinite',
};

/** Announces its placeholder shapes as "Loading" and pulses them. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isMotionReduced ? undefined : PULSE}
    >
      <Column $gap="md">{children}</Column>
    </Animated.View>
  );
}

interface SkeletonShapeProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonShape({
  width,
  height = 12,
  borderRadius = radius.full,
}: SkeletonShapeProps) {
  return <Shape style={{ width, height, borderRadius }} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_value, index) => (
        <PaddedRow key={index} $gap="md">
          <SkeletonShape width={40} height={40} />
          <Column $gap="sm" $fill>
            <SkeletonShape width={index % 2 ? '35%' : '45%'} />
            <SkeletonShape width={index % 2 ? '70%' : '85%'} />
          </Column>
        </PaddedRow>
      ))}
    </ListCard>
  );
}

const Shape = styled.View`
  background-color: ${getColor('fill')};
`;

const PaddedRow = styled(Row)`
  padding: ${spacing.md}px ${spacing.lg}px;
`;

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getColor, radius, spacing } from '../../theme';

const MAX_SEPARATED_SEGMENT_COUNT = 20;

interface Props {
  position: number;
  cardCount: number;
}

export default function DeckProgress({ position, cardCount }: Props) {
  const { t } = useTranslation();

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={t('review.progress')}
      aria-valuemin={0}
      aria-valuemax={cardCount}
      aria-valuenow={position}
      $gap={cardCount > MAX_SEPARATED_SEGMENT_COUNT ? 1 : spacing.xs}
    >
      {Array.from({ length: cardCount }, (_value, index) => (
        <Segment key={index} $isReached={index < position} />
      ))}
    </Track>
  );
}

const Track = styled.View<{ $gap: number }>`
  flex-direction: row;
  gap: ${({ $gap }) => $gap}px;
  margin: 0 ${spacing.lg}px ${spacing.md}px;
`;

const Segment = memo(styled.View<{ $isReached: boolean }>`
  flex: 1;
  height: 4px;
  border-radius: ${radius.full}px;
  background-color: ${({ $isReached }) => getColor($isReached ? 'primary' : 'separator')};
`);

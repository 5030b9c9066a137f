import styled from 'styled-components/native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { getColor, getHitSlop, radius, spacing, type ColorName, type Tone } from '../../theme';
import Dot from './Dot';
import Text from './Text';
import Touchable from './Touchable';

const HEIGHT = 32;

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotTone?: Tone;
  /** The unselected colour: `card` on the page, `fill` on a card or sheet. */
  background?: 'card' | 'fill';
  fillsRow?: boolean;
}

export default function FilterPill({
  label,
  isSelected,
  onPress,
  dotTone,
  background = 'card',
  fillsRow = false,
}: Props) {
  const isNarrow = useIsNarrowWindow();

  return (
    <Pill
      role="radio"
      aria-checked={isSelected}
      hitSlop={getHitSlop(HEIGHT)}
      onPress={() => onPress()}
      $background={isSelected ? 'label' : background}
      $fillsRow={fillsRow}
      $isNarrow={isNarrow}
    >
      {dotTone && <Dot $tone={dotTone} />}
      <Text
        variant="detail"
        weight="semibold"
        color={isSelected ? 'card' : 'label'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Touchable)<{ $background: ColorName; $fillsRow: boolean; $isNarrow: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $fillsRow }) => ($fillsRow ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 36px;
  min-height: ${HEIGHT}px;
  padding: ${spacing.xs}px ${({ $isNarrow }) => ($isNarrow ? spacing.sm : spacing.md)}px;
  border-radius: ${radius.full}px;
  background-color: ${({ $background }) => getColor($background)};
`;

import styled from 'styled-components/native';
import { getColor, getTint, radius, type Tone } from '../../theme';
import Icon, { type IconComponent } from './Icon';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export default function IconTile({ icon, tone = 'primary', size = 32, isRound = false }: Props) {
  return (
    <Tile $size={size} $tone={tone} $isRound={isRound}>
      <Icon icon={icon} size={Math.round(size * (isRound ? 0.46 : 0.54))} color={tone} />
    </Tile>
  );
}

const Tile = styled.View<{ $size: number; $tone: Tone; $isRound: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $isRound }) => ($isRound ? radius.full : radius.tile)}px;
  background-color: ${({ $tone }) => getColor(getTint($tone))};
`;

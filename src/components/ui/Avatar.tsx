import styled from 'styled-components/native';
import { fonts, getColor, getTint, radius, type Tone } from '../../theme';
import { getAvatarTone, getInitials } from '../../utils/avatar';
import Dot from './Dot';

interface Props {
  /** A display name or an email address. */
  name: string;
  size?: number;
  tone?: Tone;
  /** Adds the dot that identifies the mail account. */
  accountTone?: Tone;
}

export default function Avatar({
  name,
  size = 40,
  tone = getAvatarTone(name),
  accountTone,
}: Props) {
  return (
    <Circle aria-hidden $size={size} $tone={tone}>
      <Initials allowFontScaling={false} $size={size} $tone={tone}>
        {getInitials(name)}
      </Initials>
      {accountTone && <AccountDot $tone={accountTone} />}
    </Circle>
  );
}

const Circle = styled.View<{ $size: number; $tone: Tone }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${radius.full}px;
  background-color: ${({ $tone }) => getColor(getTint($tone))};
`;

const Initials = styled.Text<{ $size: number; $tone: Tone }>`
  color: ${({ $tone }) => getColor($tone)};
  font-family: ${fonts.semibold};
  font-size: ${({ $size }) => Math.round($size * 0.36)}px;
`;

const AccountDot = styled(Dot)`
  position: absolute;
  right: -2px;
  bottom: -2px;
  width: 14px;
  height: 14px;
  border: 2px solid ${getColor('card')};
`;

import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme';

const SUN_COLOR = '#FFD166';
const ENVELOPE_PATH =
  'M18 43.5q0-4 3.5-2.2L48 56l26.5-14.7q3.5-1.8 3.5 2.2V68q0 7-7 7H25q-7 0-7-7z';

interface Props {
  size?: number;
}

export default function Logo({ size = 64 }: Props) {
  return (
    <Svg role="img" aria-label="Dayfold" width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={lightColors.primary} />
      <Circle cx={48} cy={40} r={17} fill={SUN_COLOR} />
      <Path d={ENVELOPE_PATH} stroke={lightColors.primary} strokeWidth={6} />
      <Path d={ENVELOPE_PATH} fill={lightColors.onPrimary} />
    </Svg>
  );
}

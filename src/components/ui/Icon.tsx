import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';

/** A Lucide icon, or a drawing with the same props, such as a provider's mark. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

function Icon({ icon: Glyph, size = 20, color = 'label', strokeWidth = 2 }: Props) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}

export default memo(Icon);

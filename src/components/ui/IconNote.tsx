import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import Icon, { type IconComponent } from './Icon';
import { Column, Row } from './layout';
import Text from './Text';

interface Props {
  icon: IconComponent;
  text: string;
  color?: ColorName;
  iconColor?: ColorName;
  trailing?: ReactNode;
}

export default function IconNote({
  icon,
  text,
  color = 'labelSecondary',
  iconColor = color,
  trailing,
}: Props) {
  return (
    <Row $gap="sm">
      <Icon icon={icon} size={16} color={iconColor} />
      <Column $fill>
        <Text variant="detail" color={color}>
          {text}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

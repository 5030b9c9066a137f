import type { ReactNode } from 'react';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { ColorName, Tone } from '../../theme';
import type { IconComponent } from './Icon';
import IconTile from './IconTile';
import { Column, Row } from './layout';
import Text from './Text';

interface Props {
  icon: IconComponent;
  tone: Tone;
  title: string;
  isTitleSelectable?: boolean;
  detail?: string;
  detailColor?: ColorName;
  trailing?: ReactNode;
}

/** An icon tile and its text, without the padding and separator of a `ListRow`. */
export default function TileRow({
  icon,
  tone,
  title,
  isTitleSelectable,
  detail,
  detailColor = 'labelSecondary',
  trailing,
}: Props) {
  const showsTile = !useIsNarrowWindow() || !trailing;

  return (
    <Row $gap="md">
      {showsTile && <IconTile icon={icon} tone={tone} size={36} />}
      <Column $fill>
        <Text weight="semibold" selectable={isTitleSelectable}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={detailColor}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

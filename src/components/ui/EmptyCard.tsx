import type { IconComponent } from './Icon';
import IconTile from './IconTile';
import { Card, Column, Row } from './layout';
import Text from './Text';

interface Props {
  icon: IconComponent;
  message: string;
}

/** The empty state of one `Section`. */
export default function EmptyCard({ icon, message }: Props) {
  return (
    <Card>
      <Row $gap="md">
        <IconTile icon={icon} tone="neutral" size={36} />
        <Column $fill>
          <Text color="labelSecondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}

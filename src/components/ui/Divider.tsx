import styled from 'styled-components/native';
import { Row, Separator } from './layout';
import Text from './Text';

interface Props {
  label: string;
}

export default function Divider({ label }: Props) {
  return (
    <Row $gap="md">
      <Line />
      <Text variant="detail" weight="medium" color="labelTertiary">
        {label}
      </Text>
      <Line />
    </Row>
  );
}

const Line = styled(Separator)`
  flex: 1;
`;

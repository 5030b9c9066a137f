import styled from 'styled-components/native';
import { spacing, type Tone } from '../../theme';
import type { Action } from './action';
import Button from './Button';
import type { IconComponent } from './Icon';
import IconTile from './IconTile';
import { Column } from './layout';
import Text from './Text';

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action & { isBusy?: boolean };
}

export default function EmptyState({ icon, title, message, tone, action }: Props) {
  return (
    <Container $gap="xl" $align="center" $justify="center">
      <IconTile icon={icon} tone={tone} size={96} isRound />
      <Column $gap="sm">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="labelSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="card" />}
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${spacing.xxl}px;
`;

import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Participant } from '../../api/generated';
import { Column, Row, Text } from '../ui';

interface Props {
  fromAddress: string;
  to: Participant[];
  cc: Participant[];
}

export default function Envelope({ fromAddress, to, cc }: Props) {
  const { t } = useTranslation();
  const fields = [
    { label: t('thread.envelope.from'), participants: [{ name: '', address: fromAddress }] },
    { label: t('thread.envelope.to'), participants: to },
    { label: t('thread.envelope.cc'), participants: cc },
  ].filter(({ participants }) => participants.length > 0);

  return (
    <Column $gap="xs">
      {fields.map(({ label, participants }) => (
        <Row key={label} $gap="sm" $align="flex-start">
          <Label variant="detail" color="labelTertiary">
            {label}
          </Label>
          <Column $fill>
            {participants.map(({ name, address }, index) => (
              <Text key={index} selectable variant="detail" color="labelSecondary">
                {name ? <Text variant="detail" weight="medium">{`${name} `}</Text> : null}
                {address}
              </Text>
            ))}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const Label = styled(Text)`
  min-width: 34px;
`;

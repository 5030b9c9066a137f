import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { AccountResponse } from '../../api/generated';
import { getAccountTone, spacing } from '../../theme';
import { FilterPill, Row, Text } from '../ui';

interface Props {
  accounts: AccountResponse[];
  value?: string;
  onChange: (accountId: string) => void;
}

export default function CalendarPicker({ accounts, value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={t('day.findTime.calendar')} $gap="sm" $wrap>
      <Label color="labelTertiary">{t('day.findTime.calendar')}</Label>
      {accounts.map(account => (
        <FilterPill
          key={account.id}
          label={account.label}
          background="fill"
          dotTone={getAccountTone(account.colorIndex)}
          isSelected={account.id === value}
          onPress={() => onChange(account.id)}
        />
      ))}
    </Row>
  );
}

const Label = styled(Text)`
  flex-grow: 1;
  margin-left: ${spacing.xs}px;
`;

import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconNote, Text } from '../ui';

interface Props {
  label: string;
  children: ReactNode;
}

export default function TeamSummaryCard({ label, children }: Props) {
  const { t } = useTranslation();

  return (
    <Card $gap="xs">
      <Text variant="detail" weight="medium" color="labelSecondary">
        {label}
      </Text>
      {children}
      <IconNote icon={EyeOff} text={t('team.privacyNote')} />
    </Card>
  );
}

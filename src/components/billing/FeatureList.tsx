import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Tier } from '../../api/generated';
import { Column, IconNote } from '../ui';

const FEATURES = {
  none: ['oneAccount', 'dayAndBrief'],
  starter: ['twoAccounts', 'unlimitedDrafts'],
  worklife: ['starter', 'scheduler', 'focusProtector', 'teams'],
} as const;

interface Props {
  tier: Tier;
}

export default function FeatureList({ tier }: Props) {
  const { t } = useTranslation();

  return (
    <Column $gap="sm">
      {FEATURES[tier].map(feature => (
        <IconNote
          key={feature}
          icon={Check}
          iconColor="primary"
          color="label"
          text={t(`billing.features.${feature}`)}
        />
      ))}
    </Column>
  );
}

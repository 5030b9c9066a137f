import { useTranslation } from 'react-i18next';
import type { StyleProfileResponse } from '../../api/generated';
import ToneChip from '../drafts/ToneChip';
import { Card, Row, Text } from '../ui';

interface Props {
  profile: StyleProfileResponse;
}

export default function StyleProfileCard({ profile }: Props) {
  const { t } = useTranslation();
  const missingSampleCount = profile.minSampleCount - profile.sampleCount;

  return (
    <Card $gap="sm">
      <Row $gap="sm" $justify="space-between" $wrap>
        <Text role="heading" variant="cardTitle">
          {t('settings.samples.profile')}
        </Text>
        <ToneChip tone={missingSampleCount <= 0 && profile.summary ? 'personal' : 'generic'} />
      </Row>
      <Text color="labelSecondary">
        {missingSampleCount > 0
          ? t('settings.samples.missing', { count: missingSampleCount })
          : (profile.summary ?? t('settings.samples.learning'))}
      </Text>
    </Card>
  );
}

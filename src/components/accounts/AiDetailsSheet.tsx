import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useGetPrivacyDetailsQuery } from '../../api/generated';
import { spacing } from '../../theme';
import AiServiceRows from '../settings/AiServiceRows';
import LegalRows from '../settings/LegalRows';
import { ListCard, QueryView, Sheet, Text } from '../ui';

interface Props {
  onClose: () => void;
}

export default function AiDetailsSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const query = useGetPrivacyDetailsQuery();

  return (
    <Sheet title={t('onboarding.connect.detailsTitle')} isPadded={false} onClose={onClose}>
      <Explanation color="labelSecondary">{t('settings.privacy.ai.explanation')}</Explanation>
      <QueryView query={query} showsOfflineBanner={false}>
        {details => (
          <ListCard>
            <AiServiceRows details={details} />
            <LegalRows details={details} />
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}

const Explanation = styled(Text)`
  margin: 0 ${spacing.lg}px;
`;

import { useTranslation } from 'react-i18next';
import { useLazyGetPrivacyDetailsQuery } from '../../api/generated';
import { useToast } from '../../hooks/useToast';
import type { BillingPeriod } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { Column, Row, Text, TextButton } from '../ui';

interface Props {
  period: BillingPeriod;
}

export default function RenewalTerms({ period }: Props) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showError } = useToast();
  const [fetchPrivacyDetails] = useLazyGetPrivacyDetailsQuery();

  function openDocument(urlField: 'termsUrl' | 'privacyPolicyUrl') {
    fetchPrivacyDetails()
      .unwrap()
      .then(details => links.openUrl(details[urlField]))
      .catch(showError);
  }

  return (
    <Column $gap="xs">
      <Text variant="caption" weight="regular" color="labelSecondary" align="center">
        {t(`billing.paywall.renewal.${period}`)}
      </Text>
      <Row $gap="xxl" $justify="center">
        <TextButton
          label={t('billing.paywall.terms')}
          variant="caption"
          onPress={() => openDocument('termsUrl')}
        />
        <TextButton
          label={t('billing.paywall.privacy')}
          variant="caption"
          onPress={() => openDocument('privacyPolicyUrl')}
        />
      </Row>
    </Column>
  );
}

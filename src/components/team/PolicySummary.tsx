import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { Policies } from '../../api/generated';
import { MAIL_PROVIDERS } from '../../constants/providers';
import { formatRetention } from '../../utils/duration';
import { ListCard, ListRow, Section } from '../ui';

interface Props {
  policies: Policies;
  footnote?: string;
}

export default function PolicySummary({ policies, footnote }: Props) {
  const { t } = useTranslation();

  function describePermission(isAllowed: boolean): string {
    return t(isAllowed ? 'team.policies.allowed' : 'team.policies.notAllowed');
  }

  return (
    <Section title={t('team.policies.title')} footnote={footnote}>
      <ListCard>
        <ListRow
          icon={Send}
          title={t('team.policies.autoSend')}
          value={describePermission(policies.autoSendAllowed)}
        />
        {MAIL_PROVIDERS.map(provider => (
          <ListRow
            key={provider}
            icon={Mail}
            title={t(`onboarding.providers.${provider}.name`)}
            value={describePermission(policies.providers.includes(provider))}
          />
        ))}
        <ListRow
          icon={Timer}
          title={t('settings.retention.title')}
          value={formatRetention(policies.retentionDays)}
        />
      </ListCard>
    </Section>
  );
}

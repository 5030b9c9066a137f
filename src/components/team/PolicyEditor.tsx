import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Policies, Provider, UpdatePoliciesRequest } from '../../api/generated';
import { useUpdateTeamPoliciesMutation } from '../../api/team';
import { MAIL_PROVIDERS } from '../../constants/providers';
import { useToast } from '../../hooks/useToast';
import { AsyncConfirmDialog, ListCard, Section, ToggleRow } from '../ui';
import RetentionPolicyRow from './RetentionPolicyRow';

interface Props {
  policies: Policies;
}

export default function PolicyEditor({
  policies: { autoSendAllowed, providers, retentionDays },
}: Props) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [updatePolicies] = useUpdateTeamPoliciesMutation();
  const [providerToDisallow, setProviderToDisallow] = useState<Provider | null>(null);

  function savePolicies(updatePoliciesRequest: UpdatePoliciesRequest): Promise<unknown> {
    return updatePolicies({ updatePoliciesRequest }).unwrap();
  }

  function getProviderName(provider: Provider): string {
    return t(`onboarding.providers.${provider}.name`);
  }

  function handleProviderChange(provider: Provider, isAllowed: boolean) {
    if (isAllowed) {
      savePolicies({ providers: [...providers, provider] }).catch(showError);
    } else {
      setProviderToDisallow(provider);
    }
  }

  return (
    <Section
      title={t('team.policies.title')}
      footnote={providers.length === 1 ? t('team.policies.lastProvider') : undefined}
    >
      <ListCard>
        <ToggleRow
          icon={Send}
          title={t('team.policies.allowAutoSend')}
          isOn={autoSendAllowed}
          onChange={isOn => savePolicies({ autoSendAllowed: isOn }).catch(showError)}
        />
        {MAIL_PROVIDERS.map(provider => (
          <ToggleRow
            key={provider}
            icon={Mail}
            title={t('team.policies.allowProvider', { provider: getProviderName(provider) })}
            isOn={providers.includes(provider)}
            isDisabled={providers.length === 1 && providers[0] === provider}
            onChange={isOn => handleProviderChange(provider, isOn)}
          />
        ))}
        <RetentionPolicyRow retentionDays={retentionDays} />
      </ListCard>
      {providerToDisallow && (
        <AsyncConfirmDialog
          title={t('team.policies.disallowTitle', {
            provider: getProviderName(providerToDisallow),
          })}
          message={t('team.policies.disallowMessage', {
            provider: getProviderName(providerToDisallow),
          })}
          confirmLabel={t('team.policies.disallowConfirm')}
          isDestructive
          onConfirm={() =>
            savePolicies({
              providers: providers.filter(provider => provider !== providerToDisallow),
            })
          }
          onClose={() => setProviderToDisallow(null)}
        />
      )}
    </Section>
  );
}

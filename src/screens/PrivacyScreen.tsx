import Brain from 'lucide-react-native/icons/brain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useGetPrivacyDetailsQuery, useGetTeamMembershipQuery } from '../api/generated';
import AiServiceRows from '../components/settings/AiServiceRows';
import LegalRows from '../components/settings/LegalRows';
import { ListCard, ListRow, QueryView, Screen, Section, StackHeader } from '../components/ui';
import { formatRetention } from '../utils/duration';

const STORED_DATA = [
  { key: 'mail', icon: Mail },
  { key: 'calendar', icon: CalendarDays },
  { key: 'memory', icon: Brain },
  { key: 'access', icon: KeyRound },
] as const;

interface Props {
  onOpenTeam: () => void;
  onBack: () => void;
}

export default function PrivacyScreen({ onOpenTeam, onBack }: Props) {
  const { t } = useTranslation();
  const query = useGetPrivacyDetailsQuery();
  const { data: membership } = useGetTeamMembershipQuery();
  const teamName = membership?.team?.name;

  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} onBack={onBack} />}>
      <QueryView query={query}>
        {details => (
          <>
            <Section
              title={t('settings.privacy.ai.title')}
              footnote={t('settings.privacy.ai.explanation')}
            >
              <ListCard>
                <AiServiceRows details={details} />
              </ListCard>
            </Section>
            <Section title={t('settings.privacy.stored.title')}>
              <ListCard>
                {STORED_DATA.map(({ key, icon }) => (
                  <ListRow
                    key={key}
                    icon={icon}
                    title={t(`settings.privacy.stored.${key}.title`)}
                    detail={t(`settings.privacy.stored.${key}.detail`)}
                  />
                ))}
              </ListCard>
            </Section>
            {membership && (
              <Section
                title={t('settings.privacy.retention.title')}
                footnote={t('settings.privacy.retention.footnote')}
              >
                <ListCard>
                  <ListRow
                    icon={Timer}
                    title={formatRetention(membership.policies.retentionDays)}
                    detail={
                      teamName && t('settings.privacy.retention.setByTeam', { team: teamName })
                    }
                    onPress={teamName ? onOpenTeam : undefined}
                  />
                </ListCard>
              </Section>
            )}
            <ListCard>
              <LegalRows details={details} />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BriefAlertPrompt from '../components/brief/BriefAlertPrompt';
import BriefTimeRow from '../components/settings/BriefTimeRow';
import DeleteAccountDialog from '../components/settings/DeleteAccountDialog';
import ExportRow from '../components/settings/ExportRow';
import ProfileCard from '../components/settings/ProfileCard';
import SignOutDialog from '../components/settings/SignOutDialog';
import ThemeRow from '../components/settings/ThemeRow';
import { ListCard, ListRow, OfflineBanner, Screen, Section, StackHeader } from '../components/ui';
import { useSettingsSummary } from '../hooks/useSettingsSummary';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser } from '../store/currentUser';

type Destination =
  | 'Accounts'
  | 'WritingSamples'
  | 'WorkingHours'
  | 'TimeZone'
  | 'HolidayRegion'
  | 'Subscription'
  | 'Team'
  | 'Privacy'
  | 'Licenses';

interface Props {
  onOpen: (destination: Destination) => void;
  onBack: () => void;
}

export default function SettingsScreen({ onOpen, onBack }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { teamId } = useCurrentUser();
  const summary = useSettingsSummary();
  const [overlay, setOverlay] = useState<'signOut' | 'deleteAccount' | null>(null);

  return (
    <Screen header={<StackHeader title={t('common.settings')} onBack={onBack} />}>
      <OfflineBanner message={t('settings.offline')} />
      <ProfileCard />
      <Section title={t('settings.sections.mail')}>
        <ListCard>
          <ListRow
            icon={AtSign}
            title={t('settings.accounts.title')}
            value={summary.accounts}
            onPress={() => onOpen('Accounts')}
          />
          <ListRow
            icon={PenLine}
            title={t('settings.samples.title')}
            value={summary.samples}
            onPress={() => onOpen('WritingSamples')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.day')}>
        <ListCard>
          <ListRow
            icon={Clock}
            title={t('settings.workingHours.title')}
            value={summary.workingHours}
            onPress={() => onOpen('WorkingHours')}
          />
          <ListRow
            icon={Globe}
            title={t('settings.timeZone.title')}
            value={summary.timeZone}
            onPress={() => onOpen('TimeZone')}
          />
          <ListRow
            icon={TreePalm}
            title={t('settings.holidays.title')}
            value={summary.holidays}
            onPress={() => onOpen('HolidayRegion')}
          />
          <BriefTimeRow />
        </ListCard>
        <BriefAlertPrompt />
      </Section>
      <Section title={t('settings.sections.app')}>
        <ListCard>
          <ThemeRow />
          <ListRow
            icon={Gem}
            title={t('billing.subscription.title')}
            value={summary.subscription}
            onPress={() => onOpen('Subscription')}
          />
          <ListRow
            icon={Users}
            title={t('team.title')}
            value={summary.team}
            onPress={() => onOpen('Team')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.data')}>
        <ListCard>
          <ExportRow />
          <ListRow
            icon={Timer}
            title={t('settings.retention.title')}
            value={summary.retention}
            onPress={() => onOpen(teamId ? 'Team' : 'Privacy')}
          />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            onPress={() => onOpen('Privacy')}
          />
          <ListRow
            icon={Trash2}
            tone="error"
            title={t('settings.deleteAccount.title')}
            titleColor="error"
            indicator={null}
            onPress={() => setOverlay('deleteAccount')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.sections.about')}>
        <ListCard>
          <ListRow icon={Info} title={t('settings.about.version')} value={device.getAppVersion()} />
          <ListRow
            icon={ScrollText}
            title={t('settings.about.licenses')}
            onPress={() => onOpen('Licenses')}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('settings.signOut.title')}
          indicator={null}
          onPress={() => setOverlay('signOut')}
        />
      </ListCard>
      {overlay === 'signOut' && <SignOutDialog onClose={() => setOverlay(null)} />}
      {overlay === 'deleteAccount' && (
        <DeleteAccountDialog onOpenTeam={() => onOpen('Team')} onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}

import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { SchedulerConfig } from '../../api/generated';
import { useAgentActions } from '../../hooks/useAgentActions';
import { ListCard, Section } from '../ui';
import NumberSetting from './NumberSetting';

const DURATION_MINUTES = [15, 25, 30, 45, 60, 90];
const BUFFER_MINUTES = [0, 5, 10, 15, 30, 60];
const NOTICE_HOURS = [0, 1, 2, 4, 24, 48];

interface Props {
  config: SchedulerConfig;
}

export default function SchedulerSettings({ config }: Props) {
  const { t } = useTranslation();
  const { saveConfig } = useAgentActions('scheduler');

  return (
    <Section title={t('agents.scheduler.section')} footnote={t('agents.scheduler.footnote')}>
      <ListCard>
        <NumberSetting
          icon={Timer}
          title={t('agents.scheduler.duration')}
          value={config.durationMinutes}
          options={DURATION_MINUTES}
          formatValue={count => t('agents.minutes', { count })}
          onChange={durationMinutes => saveConfig({ ...config, durationMinutes })}
        />
        <NumberSetting
          icon={Coffee}
          title={t('agents.scheduler.buffer')}
          value={config.bufferMinutes}
          options={BUFFER_MINUTES}
          formatValue={count => t('agents.minutes', { count })}
          onChange={bufferMinutes => saveConfig({ ...config, bufferMinutes })}
        />
        <NumberSetting
          icon={AlarmClock}
          title={t('agents.scheduler.notice')}
          value={config.noticeHours}
          options={NOTICE_HOURS}
          formatValue={count => t('agents.hours', { count })}
          onChange={noticeHours => saveConfig({ ...config, noticeHours })}
        />
      </ListCard>
    </Section>
  );
}

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Clock from 'lucide-react-native/icons/clock';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FocusConfig } from '../../api/generated';
import { useAgentActions } from '../../hooks/useAgentActions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Banner, ListCard, ListRow, Section } from '../ui';
import FocusHoursSheet from './FocusHoursSheet';
import NumberSetting from './NumberSetting';

const BLOCK_MINUTES = [30, 45, 60, 90, 120, 180, 240];
const WEEKLY_GOAL_HOURS = [2, 3, 4, 6, 8, 10, 15, 20];

interface Props {
  config: FocusConfig;
}

function getFocusMinutes({ focusStart, focusEnd }: FocusConfig): number {
  return differenceInMinutes(`1970-01-01T${focusEnd}Z`, `1970-01-01T${focusStart}Z`);
}

export default function FocusSettings({ config }: Props) {
  const { t } = useTranslation();
  const { formatClockRange } = useDateFormat();
  const { saveConfig } = useAgentActions('focusProtector');
  const [isEditingHours, setIsEditingHours] = useState(false);

  return (
    <Section
      title={t('agents.focusProtector.section')}
      footnote={t('agents.focusProtector.footnote')}
    >
      <ListCard>
        <ListRow
          icon={Clock}
          title={t('agents.focusProtector.hours')}
          value={formatClockRange(config.focusStart, config.focusEnd)}
          onPress={() => setIsEditingHours(true)}
        />
        <NumberSetting
          icon={Timer}
          title={t('agents.focusProtector.blockLength')}
          value={config.blockMinutes}
          options={BLOCK_MINUTES}
          formatValue={count => t('agents.minutes', { count })}
          onChange={blockMinutes => saveConfig({ ...config, blockMinutes })}
        />
        <NumberSetting
          icon={Target}
          title={t('agents.focusProtector.weeklyGoal')}
          value={config.weeklyGoalHours}
          options={WEEKLY_GOAL_HOURS}
          formatValue={count => t('agents.hours', { count })}
          onChange={weeklyGoalHours => saveConfig({ ...config, weeklyGoalHours })}
        />
      </ListCard>
      {config.blockMinutes > getFocusMinutes(config) && (
        <Banner message={t('agents.focusProtector.blockTooLong')} />
      )}
      {isEditingHours && (
        <FocusHoursSheet
          hours={config}
          onSave={hours => saveConfig({ ...config, ...hours })}
          onClose={() => setIsEditingHours(false)}
        />
      )}
    </Section>
  );
}

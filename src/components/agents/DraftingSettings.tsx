import Gauge from 'lucide-react-native/icons/gauge';
import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import type { DraftingConfig, DraftLength } from '../../api/generated';
import { useAgentActions } from '../../hooks/useAgentActions';
import { ListCard, ListRow, Section, SegmentedControl, ToggleRow } from '../ui';
import NumberSetting from './NumberSetting';
import TextSetting from './TextSetting';

const LENGTHS: DraftLength[] = ['short', 'usual', 'detailed'];
const THRESHOLD_PERCENTS = [50, 60, 70, 80, 90, 95];

interface Props {
  config: DraftingConfig;
  isAutoSendAllowed: boolean;
  onOpenWritingSamples: () => void;
}

export default function DraftingSettings({
  config,
  isAutoSendAllowed,
  onOpenWritingSamples,
}: Props) {
  const { t } = useTranslation();
  const { saveConfig, submitConfig } = useAgentActions('drafting');

  return (
    <>
      <Section title={t('agents.drafting.length.title')}>
        <SegmentedControl
          options={LENGTHS.map(value => ({ value, label: t(`agents.drafting.length.${value}`) }))}
          value={config.length}
          onChange={length => saveConfig({ ...config, length })}
        />
      </Section>
      <Section title={t('agents.drafting.voice')}>
        <ListCard>
          <TextSetting
            icon={Signature}
            translationKey="agents.drafting.signature"
            value={config.signature}
            onSubmit={signature => submitConfig({ ...config, signature })}
          />
          <ListRow
            variant="setting"
            icon={PenLine}
            title={t('agents.drafting.samples')}
            detail={t('agents.drafting.samplesDetail')}
            onPress={onOpenWritingSamples}
          />
        </ListCard>
      </Section>
      <Section
        title={t('agents.drafting.autoSend.section')}
        footnote={t('agents.drafting.autoSend.footnote')}
      >
        <ListCard>
          <ToggleRow
            icon={Send}
            tone={isAutoSendAllowed ? 'primary' : 'neutral'}
            title={t('agents.drafting.autoSend.title')}
            detail={t(`agents.drafting.autoSend.${isAutoSendAllowed ? 'detail' : 'forbidden'}`)}
            isOn={config.autoSend}
            isDisabled={!isAutoSendAllowed}
            onChange={autoSend => saveConfig({ ...config, autoSend })}
          />
          {config.autoSend && (
            <NumberSetting
              icon={Gauge}
              title={t('agents.drafting.autoSend.threshold')}
              value={config.autoSendThreshold}
              options={THRESHOLD_PERCENTS}
              formatValue={percent => t('agents.drafting.autoSend.percent', { percent })}
              onChange={autoSendThreshold => saveConfig({ ...config, autoSendThreshold })}
            />
          )}
        </ListCard>
      </Section>
    </>
  );
}

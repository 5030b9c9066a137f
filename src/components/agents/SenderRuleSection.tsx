import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SenderRuleKind, SenderRuleResponse } from '../../api/generated';
import { useSenderRules } from '../../hooks/useSenderRules';
import RemoveSenderRuleDialog from '../memory/RemoveSenderRuleDialog';
import { SENDER_RULE_STYLES } from '../memory/senderRuleStyles';
import { IconButton, ListCard, ListRow, Section } from '../ui';
import AddSenderRuleSheet from './AddSenderRuleSheet';

interface Props {
  kind: SenderRuleKind;
  rules: SenderRuleResponse[];
}

export default function SenderRuleSection({ kind, rules }: Props) {
  const { t } = useTranslation();
  const { removeRule } = useSenderRules();
  const [isAdding, setIsAdding] = useState(false);
  const [ruleToRemove, setRuleToRemove] = useState<SenderRuleResponse | null>(null);
  // Removing a private rule sends mail to the AI service, which cannot be undone.
  const handleRemove = kind === 'private' ? setRuleToRemove : removeRule;

  return (
    <Section
      title={t(`agents.triage.senders.${kind}.title`)}
      footnote={t(`agents.triage.senders.${kind}.effect`)}
    >
      <ListCard>
        {rules.map(rule => (
          <ListRow
            key={rule.id}
            {...SENDER_RULE_STYLES[kind]}
            title={
              rule.pattern.includes('@')
                ? rule.pattern
                : t('agents.triage.senders.domain', { pattern: rule.pattern })
            }
            trailing={
              <IconButton
                icon={X}
                label={t('agents.triage.senders.remove', { pattern: rule.pattern })}
                variant="plain"
                onPress={() => handleRemove(rule)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t(`agents.triage.senders.${kind}.add`)}
          titleColor="primary"
          indicator={null}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      {isAdding && <AddSenderRuleSheet kind={kind} onClose={() => setIsAdding(false)} />}
      {ruleToRemove && (
        <RemoveSenderRuleDialog
          rule={ruleToRemove}
          onRemove={removeRule}
          onClose={() => setRuleToRemove(null)}
        />
      )}
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonResponse, SenderRuleKind, SenderRuleResponse } from '../../api/generated';
import { PENDING_RULE_ID } from '../../api/senderRules';
import { findSenderRule, useSenderRules } from '../../hooks/useSenderRules';
import { ListCard, ToggleRow } from '../ui';
import RemoveSenderRuleDialog from './RemoveSenderRuleDialog';
import { SENDER_RULE_KINDS, SENDER_RULE_STYLES } from './senderRuleStyles';

interface Props {
  person: PersonResponse;
}

export default function PersonRules({ person }: Props) {
  const { t } = useTranslation();
  const { addRule, removeRule } = useSenderRules();
  const [ruleToRemove, setRuleToRemove] = useState<SenderRuleResponse | null>(null);

  function isInherited(rule: SenderRuleResponse) {
    return rule.pattern !== person.address;
  }

  function handleToggle(kind: SenderRuleKind, rule: SenderRuleResponse | null) {
    if (!rule) {
      addRule(person.address, kind);
    } else if (kind === 'private' || isInherited(rule)) {
      setRuleToRemove(rule);
    } else {
      removeRule(rule);
    }
  }

  return (
    <ListCard>
      {SENDER_RULE_KINDS.map(kind => {
        const rule = findSenderRule(person, kind);
        return (
          <ToggleRow
            key={kind}
            {...SENDER_RULE_STYLES[kind]}
            title={t(`memory.rules.${kind}.title`)}
            detail={
              rule && isInherited(rule)
                ? t('memory.person.inheritedRule', { pattern: rule.pattern })
                : undefined
            }
            isOn={rule !== null}
            isDisabled={rule?.id === PENDING_RULE_ID}
            onChange={() => handleToggle(kind, rule)}
          />
        );
      })}
      {ruleToRemove && (
        <RemoveSenderRuleDialog
          rule={ruleToRemove}
          onRemove={removeRule}
          onClose={() => setRuleToRemove(null)}
        />
      )}
    </ListCard>
  );
}

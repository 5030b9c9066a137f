import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useGetPersonQuery } from '../api/generated';
import { SENDER_RULE_KINDS, SENDER_RULE_STYLES } from '../components/memory/senderRuleStyles';
import type { MenuAction } from '../components/ui';
import { findSenderRule, useSenderRules } from './useSenderRules';

/** Menu actions that add or remove each kind of sender rule for `address`. */
export function useSenderRuleActions(address: string | undefined): MenuAction[] {
  const { t } = useTranslation();
  const { addRule, removeRule } = useSenderRules();
  const { currentData: person } = useGetPersonQuery(address ? { address } : skipToken);

  if (!person) {
    return [];
  }
  return SENDER_RULE_KINDS.map(kind => {
    const { icon } = SENDER_RULE_STYLES[kind];
    const rule = findSenderRule(person, kind);
    if (rule) {
      return {
        icon,
        label: t(`memory.rules.${kind}.remove`),
        detail: t(`memory.rules.${kind}.removalEffect`, { pattern: rule.pattern }),
        onPress: () => removeRule(rule),
      };
    }
    return {
      icon,
      label: t(`memory.rules.${kind}.title`),
      onPress: () => addRule(person.address, kind),
    };
  });
}

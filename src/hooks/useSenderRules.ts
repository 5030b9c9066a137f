import { useTranslation } from 'react-i18next';
import type { PersonResponse, SenderRuleKind, SenderRuleResponse } from '../api/generated';
import { useCreateSenderRuleMutation, useDeleteSenderRuleMutation } from '../api/senderRules';
import { useToast } from './useToast';

/** The rule may be for the person's whole domain. */
export function findSenderRule(
  { priorityRule, privateRule }: PersonResponse,
  kind: SenderRuleKind,
): SenderRuleResponse | null {
  return [priorityRule, privateRule].find(rule => rule?.kind === kind) ?? null;
}

export function useSenderRules() {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [createSenderRule] = useCreateSenderRuleMutation();
  const [deleteSenderRule] = useDeleteSenderRuleMutation();

  function addRule(pattern: string, kind: SenderRuleKind): void {
    createSenderRule({ createSenderRuleRequest: { pattern, kind } })
      .unwrap()
      .then(() => showToast({ message: t(`memory.rules.${kind}.added`, { pattern }) }), showError);
  }

  function removeRule({ id, pattern, kind }: SenderRuleResponse): void {
    deleteSenderRule({ ruleId: id })
      .unwrap()
      .then(
        () => showToast({ message: t(`memory.rules.${kind}.removed`, { pattern }) }),
        showError,
      );
  }

  return { addRule, removeRule };
}

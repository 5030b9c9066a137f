import { useTranslation } from 'react-i18next';
import type { SenderRuleResponse } from '../../api/generated';
import { ConfirmDialog } from '../ui';

interface Props {
  rule: SenderRuleResponse;
  onRemove: (rule: SenderRuleResponse) => void;
  onClose: () => void;
}

export default function RemoveSenderRuleDialog({ rule, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const { kind, pattern } = rule;

  function handleConfirm() {
    onClose();
    onRemove(rule);
  }

  return (
    <ConfirmDialog
      title={t(`memory.rules.${kind}.confirmRemoval`)}
      message={t(`memory.rules.${kind}.removalEffect`, { pattern })}
      confirmLabel={t(`memory.rules.${kind}.remove`)}
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

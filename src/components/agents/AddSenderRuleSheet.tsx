import { useTranslation } from 'react-i18next';
import type { SenderRuleKind } from '../../api/generated';
import { useCreateSenderRuleMutation } from '../../api/senderRules';
import { EMAIL_INPUT_PROPS } from '../../constants/emailInput';
import { buildTextSchema } from '../../utils/textSchema';
import { TextFormSheet } from '../ui';

const patternSchema = buildTextSchema({ maxLength: 600 });

interface Props {
  kind: SenderRuleKind;
  onClose: () => void;
}

export default function AddSenderRuleSheet({ kind, onClose }: Props) {
  const { t } = useTranslation();
  const [createSenderRule] = useCreateSenderRuleMutation();

  return (
    <TextFormSheet
      {...EMAIL_INPUT_PROPS}
      title={t(`agents.triage.senders.${kind}.add`)}
      label={t('agents.triage.senders.patternLabel')}
      placeholder={t('agents.triage.senders.patternPlaceholder')}
      hint={t(`agents.triage.senders.${kind}.effect`)}
      submitLabel={t('agents.triage.senders.submit')}
      enterKeyHint="done"
      schema={patternSchema}
      onSubmit={pattern =>
        createSenderRule({ createSenderRuleRequest: { pattern, kind } }).unwrap()
      }
      onClose={onClose}
    />
  );
}

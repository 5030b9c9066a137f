import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { SenderRuleKind } from '../../api/generated';
import { useCreateSenderRuleMutation } from '../../api/senderRules';
import { Button, ControlledTextField, Sheet } from '../ui';

interface Props {
  kind: SenderRuleKind;
  onClose: () => void;
}

export default function AddSenderRuleSheet({ kind, onClose }: Props) {
  const { t } = useTranslation();
  const [createSenderRule] = useCreateSenderRuleMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { pattern: '' },
  });

  const handleAdd = handleSubmit(async ({ pattern }) => {
    const { error } = await createSenderRule({ createSenderRuleRequest: { pattern, kind } });
    if (error) {
      setError('pattern', { message: getErrorMessage(error) });
    } else {
      onClose();
    }
  });

  return (
    <Sheet
      title={t(`agents.triage.senders.${kind}.add`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('agents.triage.senders.submit')}
          size="large"
          isBusy={formState.isSubmitting}
          onPress={handleAdd}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="pattern"
        label={t('agents.triage.senders.patternLabel')}
        placeholder={t('agents.triage.senders.patternPlaceholder')}
        hint={t(`agents.triage.senders.${kind}.effect`)}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        enterKeyHint="done"
        onSubmitEditing={() => handleAdd()}
      />
    </Sheet>
  );
}

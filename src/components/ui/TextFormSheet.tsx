import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorMessage, isTierLimitError } from '../../api/errors';
import { createFormResolver } from '../../utils/formResolver';
import Button from './Button';
import ControlledTextField from './ControlledTextField';
import Sheet from './Sheet';
import type { TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  title: string;
  schema: v.GenericSchema<string>;
  submitLabel?: string;
  onSubmit: (text: string) => Promise<unknown>;
  /** Called on dismissal, and after `onSubmit` has resolved. */
  onClose: () => void;
}

/** A sheet with a form of one text field. */
export default function TextFormSheet({
  title,
  schema,
  submitLabel,
  onSubmit,
  onClose,
  defaultValue = '',
  ...fieldProps
}: Props) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: defaultValue },
    resolver: createFormResolver(v.object({ text: schema })),
  });

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      if (!isTierLimitError(error)) {
        setError('text', { message: getErrorMessage(error) });
      }
    }
  });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel ?? t('common.save')}
          size="large"
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={fieldProps.multiline ? undefined : () => submitForm()}
        {...fieldProps}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ControlledTextField, ListRow, Sheet, type IconComponent } from '../ui';

const MAX_TEXT_LENGTH = 500;

interface Props {
  icon: IconComponent;
  translationKey: 'agents.triage.priorities' | 'agents.drafting.signature';
  value: string;
  /** Resolves to whether `value` was saved; otherwise the sheet stays open with the text. */
  onSave: (value: string) => Promise<boolean>;
}

export default function TextSetting({ icon, translationKey, value, onSave }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({ defaultValues: { text: value } });
  const { isDirty, isSubmitting } = formState;
  const title = t(`${translationKey}.title`);

  function handleOpen() {
    reset({ text: value });
    setIsOpen(true);
  }

  const handleSave = handleSubmit(async ({ text }) => {
    if (await onSave(text.trim())) {
      setIsOpen(false);
    }
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={value || t(`${translationKey}.empty`)}
        onPress={handleOpen}
      />
      {isOpen && (
        <Sheet
          title={title}
          hasUnsavedChanges={isDirty}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('common.save')}
              size="large"
              isBusy={isSubmitting}
              onPress={handleSave}
            />
          }
        >
          <ControlledTextField
            control={control}
            name="text"
            label={t(`${translationKey}.label`)}
            placeholder={t(`${translationKey}.placeholder`)}
            hint={t(`${translationKey}.hint`)}
            maxLength={MAX_TEXT_LENGTH}
            autoFocus
            multiline
          />
        </Sheet>
      )}
    </>
  );
}

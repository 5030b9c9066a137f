import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorMessage } from '../../api/errors';
import type { MemoryItemResponse, UpdateMemoryItemRequest } from '../../api/generated';
import { useUpdateMemoryItemMutation } from '../../api/memory';
import { useDateFormat } from '../../hooks/useDateFormat';
import { i18n } from '../../i18n';
import { createFormResolver } from '../../utils/formResolver';
import { Banner, Button, ControlledTextField, DateTimeField, Sheet, TextButton } from '../ui';

const MAX_CONTENT_LENGTH = 500;
const END_OF_DAY = '23:59';

const formSchema = v.object({
  content: v.pipe(v.string(), v.trim(), v.nonEmpty(i18n.t('memory.item.contentRequired'))),
  dueDate: v.nullable(v.string()),
});

interface Props {
  item: MemoryItemResponse;
  onClose: () => void;
}

export default function EditMemoryItemSheet({ item, onClose }: Props) {
  const { t } = useTranslation();
  const { getLocalDate, getZonedDate } = useDateFormat();
  const [updateMemoryItem, { error }] = useUpdateMemoryItemMutation();
  const savedDueDate = item.dueAt && getLocalDate(item.dueAt);
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { content: item.content, dueDate: savedDueDate },
  });
  const { field: dueDateField } = useController({ control, name: 'dueDate' });
  const isCommitment = item.kind === 'commitment';

  const handleSave = handleSubmit(async ({ content, dueDate }) => {
    const request: UpdateMemoryItemRequest = { content };
    // An unchanged date is omitted, so that `dueAt` keeps its time of day.
    if (dueDate !== savedDueDate) {
      request.dueAt = dueDate && getZonedDate(`${dueDate}T${END_OF_DAY}`).toISOString();
    }
    const result = await updateMemoryItem({ itemId: item.id, updateMemoryItemRequest: request });
    if (!result.error) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t(isCommitment ? 'memory.item.editCommitment' : 'memory.item.editNote')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          size="large"
          isBusy={formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="content"
        label={t(isCommitment ? 'memory.item.commitmentLabel' : 'memory.item.noteLabel')}
        maxLength={MAX_CONTENT_LENGTH}
        multiline
      />
      {dueDateField.value !== null && (
        <>
          <DateTimeField
            mode="date"
            label={t('memory.item.dueDate')}
            value={dueDateField.value}
            onChange={dueDateField.onChange}
          />
          <TextButton
            label={t('memory.item.removeDueDate')}
            color="labelSecondary"
            onPress={() => dueDateField.onChange(null)}
          />
        </>
      )}
      {isCommitment && dueDateField.value === null && (
        <TextButton
          label={t('memory.item.addDueDate')}
          onPress={() => dueDateField.onChange(getLocalDate(Date.now()))}
        />
      )}
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
    </Sheet>
  );
}

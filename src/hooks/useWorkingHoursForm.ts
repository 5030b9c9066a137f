import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateMeMutation } from '../api/profile';
import { i18n } from '../i18n';
import { useCurrentUser } from '../store/currentUser';
import { useToast } from './useToast';

const schema = z
  .object({
    workStart: z.string(),
    workEnd: z.string(),
    workingDays: z.array(z.number()).min(1, { error: () => i18n.t('settings.workingHours.noDay') }),
  })
  .refine(({ workStart, workEnd }) => workStart < workEnd, {
    path: ['workEnd'],
    error: () => i18n.t('errors.invalid_working_hours'),
  });

export function useWorkingHoursForm(onSaved: () => void) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { workStart, workEnd, workingDays } = useCurrentUser();
  const [updateUser, { isSuccess: isSaved }] = useUpdateMeMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { workStart, workEnd, workingDays },
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const reportSaved = useEffectEvent(onSaved);

  // The unsaved-changes guard lets the screen close only after a render without changes.
  useEffect(() => {
    if (isSaved) {
      reportSaved();
    }
  }, [isSaved]);

  const submitForm = handleSubmit(updateUserRequest =>
    updateUser({ updateUserRequest })
      .unwrap()
      .then(() => showToast({ message: t('settings.workingHours.saved') }), showError),
  );

  return {
    control,
    errors: formState.errors,
    hasUnsavedChanges: formState.isDirty && !isSaved,
    isSaving: formState.isSubmitting,
    submitForm,
  };
}

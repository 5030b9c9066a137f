import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useUpdateMeMutation } from '../api/profile';
import { i18n } from '../i18n';
import { useCurrentUser } from '../store/currentUser';
import { createFormResolver } from '../utils/formResolver';
import { useToast } from './useToast';

const schema = v.pipe(
  v.object({
    workStart: v.string(),
    workEnd: v.string(),
    workingDays: v.pipe(
      v.array(v.number()),
      v.nonEmpty(() => i18n.t('settings.workingHours.noDay')),
    ),
  }),
  v.forward(
    v.check(
      ({ workStart, workEnd }) => workStart < workEnd,
      () => i18n.t('errors.invalid_working_hours'),
    ),
    ['workEnd'],
  ),
);

export function useWorkingHoursForm(onSaved: () => void) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { workStart, workEnd, workingDays } = useCurrentUser();
  const [updateUser, { isSuccess: isSaved }] = useUpdateMeMutation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { workStart, workEnd, workingDays },
    mode: 'onChange',
    resolver: createFormResolver(schema),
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

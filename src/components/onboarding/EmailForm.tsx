import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorMessage } from '../../api/errors';
import { useRequestSignInCodeMutation } from '../../api/generated';
import { EMAIL_INPUT_PROPS } from '../../constants/emailInput';
import { emailAddressSchema } from '../../utils/emailAddress';
import { createFormResolver } from '../../utils/formResolver';
import { Button, Column, ControlledTextField } from '../ui';

const schema = v.object({ email: emailAddressSchema });

export interface SentCode {
  email: string;
  lifetimeMinutes: number;
}

interface Props {
  defaultEmail?: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export default function EmailForm({ defaultEmail = '', onCodeSent }: Props) {
  const { t } = useTranslation();
  const [requestCode] = useRequestSignInCodeMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: defaultEmail },
    resolver: createFormResolver(schema),
  });

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      const { lifetimeMinutes } = await requestCode({ requestCodeRequest: { email } }).unwrap();
      onCodeSent({ email, lifetimeMinutes });
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <Column $gap="md">
      <ControlledTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('onboarding.emailForm.label')}
        isLabelInline
        icon={Mail}
        autoComplete="email"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('onboarding.emailForm.submit')}
        size="large"
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}

import { z } from 'zod';
import { i18n } from '../i18n';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

export function buildTextSchema({ minLength = 1, maxLength }: LengthLimits): z.ZodString {
  return z
    .string()
    .trim()
    .nonempty({ error: () => i18n.t('common.form.required') })
    .min(minLength, { error: () => i18n.t('common.form.tooShort', { count: minLength }) })
    .max(maxLength, { error: () => i18n.t('common.form.tooLong', { count: maxLength }) });
}

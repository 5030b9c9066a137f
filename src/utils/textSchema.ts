import * as v from 'valibot';
import { i18n } from '../i18n';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

export function buildTextSchema({
  minLength = 1,
  maxLength,
}: LengthLimits): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(() => i18n.t('common.form.required')),
    v.minLength(minLength, () => i18n.t('common.form.tooShort', { count: minLength })),
    v.maxLength(maxLength, () => i18n.t('common.form.tooLong', { count: maxLength })),
  );
}

import { z } from 'zod';
import { i18n } from '../i18n';

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ error: () => i18n.t('common.invalidEmailAddress') }));

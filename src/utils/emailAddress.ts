import * as v from 'valibot';
import { i18n } from '../i18n';

// `v.rfcEmail` accepts misplaced dots and a domain without a top-level domain.
const DOT_PLACEMENT = /^[^.@]+(\.[^.@]+)*@.+\.[a-z]{2,}$/;

const getErrorMessage = () => i18n.t('common.invalidEmailAddress');

// `v.email` rejects addresses such as o'connor@example.com.
export const emailAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.rfcEmail(getErrorMessage),
  v.regex(DOT_PLACEMENT, getErrorMessage),
);

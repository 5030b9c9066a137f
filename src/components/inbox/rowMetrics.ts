import { spacing } from '../../theme';

const AVATAR_SIZE = 40;

/** Where a row's text, footer and separator start. */
export const TEXT_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

import { spacing } from '../../theme';

const AVATAR_SIZE = 40;

/** Where a row's text and separator start. */
export const TEXT_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

/** The footer covers the end of the row's pressable area, so its buttons are not nested in it. */
export const FOOTER_OVERLAP = 42;

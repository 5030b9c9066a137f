export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export type Spacing = keyof typeof spacing;

export const radius = { tile: 8, card: 12, editor: 22, sheet: 24, full: 999 };

export const MIN_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const TRANSITION_DURATION_MS = 200;
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** The `hitSlop` that brings a control of `size` points to the minimum target size. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TARGET_SIZE - size) / 2);
}

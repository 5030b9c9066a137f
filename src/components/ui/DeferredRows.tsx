import type { ReactElement } from 'react';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';

const FIRST_FRAME_ROW_COUNT = 8;

interface Props {
  children: ReactElement[];
}

/** Renders the end of a long list after the screen's first frame. */
export default function DeferredRows({ children: rows }: Props) {
  return useIsFirstFrame() ? rows.slice(0, FIRST_FRAME_ROW_COUNT) : rows;
}

import { useMemo } from 'react';
import { createProposalText } from '../utils/proposalText';
import { useDateFormat } from './useDateFormat';

export function useProposalText() {
  const dateFormat = useDateFormat();

  return useMemo(() => createProposalText(dateFormat), [dateFormat]);
}

import type { ThreadRow } from '../api/generated';
import { getReplyProposal } from './draftApproval';
import type { ReplyState } from './replyState';

type ButtonCommand =
  'approve' | 'reschedule' | 'book' | 'archive' | 'retry' | 'discard' | 'review' | 'sendAnyway';

export type RowCommand = ButtonCommand | 'open' | 'snooze';

export type RowCommandHandler = (command: RowCommand, thread: ThreadRow, reply: ReplyState) => void;

export const SENDING_COMMANDS: RowCommand[] = [
  'approve',
  'reschedule',
  'book',
  'retry',
  'sendAnyway',
];

/** The buttons of a Home row, with the main one last. */
export function listButtonCommands(thread: ThreadRow, reply: ReplyState): ButtonCommand[] {
  const proposal = getReplyProposal(thread);
  if (reply.status === 'failed') {
    return ['discard', 'retry'];
  }
  if (reply.status === 'held') {
    return ['sendAnyway', 'review'];
  }
  if (reply.status === 'unknown') {
    return ['review'];
  }
  if (proposal) {
    return [proposal.type === 'move' ? 'reschedule' : 'book'];
  }
  return [reply.approvalMode ? 'approve' : 'archive'];
}

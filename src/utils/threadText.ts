import type { Participant, ThreadRow } from '../api/generated';
import { i18n } from '../i18n';
import { getReplyProposal } from './draftApproval';
import { getDisplayName } from './participant';
import type { ReplyState } from './replyState';

export function getCorrespondentLabel({ correspondent, isOutgoing }: ThreadRow): string {
  const name = getDisplayName(correspondent) || i18n.t('inbox.unknownSender');
  return isOutgoing ? i18n.t('inbox.toRecipients', { names: name }) : name;
}

export function getSubjectLabel({ subject }: { subject: string }): string {
  return subject || i18n.t('inbox.noSubject');
}

export function getSendLabel(thread: ThreadRow, status?: ReplyState['status']): string {
  const proposal = getReplyProposal(thread);
  if (proposal) {
    return i18n.t(`thread.editor.sendWithProposal.${proposal.type}`);
  }
  if (status === 'held') {
    return i18n.t('inbox.actions.sendAnyway');
  }
  return i18n.t(status === 'unknown' ? 'thread.editor.sendAgain' : 'thread.editor.send');
}

export function joinNames(participants: Participant[]): string {
  return participants.map(getDisplayName).join(', ');
}

import type { Participant, ThreadRow } from '../api/generated';
import { i18n } from '../i18n';
import { getDisplayName } from './participant';

export function getCorrespondentLabel({ correspondent, isOutgoing }: ThreadRow): string {
  const name = getDisplayName(correspondent) || i18n.t('inbox.unknownSender');
  return isOutgoing ? i18n.t('inbox.toRecipients', { names: name }) : name;
}

export function getSubjectLabel({ subject }: { subject: string }): string {
  return subject || i18n.t('inbox.noSubject');
}

export function joinNames(participants: Participant[]): string {
  return participants.map(getDisplayName).join(', ');
}

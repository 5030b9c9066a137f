import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import type { BriefResponse } from '../../api/generated';
import BriefSection from './BriefSection';
import MatterRow from './MatterRow';
import NextCommitmentRow from './NextCommitmentRow';
import NextEventRow from './NextEventRow';
import WaitingRow from './WaitingRow';

export interface BriefItemCallbacks {
  onOpenThread: (threadId: string) => void;
  onOpenEvent: (date: string, eventId: string) => void;
  onOpenProposal: (date: string, proposalId: string) => void;
}

interface Props extends BriefItemCallbacks {
  brief: BriefResponse;
}

export default function BriefSections({ brief, onOpenThread, onOpenEvent, onOpenProposal }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <BriefSection
        title={t('brief.matters.title')}
        emptyIcon={Inbox}
        emptyMessage={t('brief.matters.empty')}
      >
        {brief.matters.map(matter => (
          <MatterRow key={matter.threadId} matter={matter} onOpenThread={onOpenThread} />
        ))}
      </BriefSection>
      <BriefSection
        title={t('brief.waiting.title')}
        emptyIcon={CircleCheck}
        emptyMessage={t('brief.waiting.empty')}
      >
        {brief.waiting.map(item => (
          <WaitingRow key={item.id} item={item} onOpenThread={onOpenThread} />
        ))}
      </BriefSection>
      <BriefSection
        title={t('brief.next.title')}
        emptyIcon={CalendarCheck}
        emptyMessage={t('brief.next.empty')}
      >
        {brief.next.map(item =>
          item.kind === 'event' ? (
            <NextEventRow
              key={item.event.id}
              event={item.event}
              briefDate={brief.date}
              onOpenEvent={onOpenEvent}
            />
          ) : (
            <NextCommitmentRow
              key={item.commitment.id}
              commitment={item.commitment}
              onOpenThread={onOpenThread}
              onOpenProposal={onOpenProposal}
            />
          ),
        )}
      </BriefSection>
    </>
  );
}

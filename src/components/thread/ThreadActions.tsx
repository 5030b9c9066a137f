import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Forward from 'lucide-react-native/icons/forward';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ThreadResponse } from '../../api/generated';
import { useMailActions } from '../../hooks/useMailActions';
import { useSenderRuleActions } from '../../hooks/useSenderRuleActions';
import { getCorrespondentLabel } from '../../utils/threadText';
import SnoozeSheet from '../snooze/SnoozeSheet';
import { ActionMenu, IconButton, type MenuAction } from '../ui';

interface Props {
  thread: ThreadResponse;
  onDismissed: () => void;
  onFindTime: (thread: ThreadResponse) => void;
  onForward: (thread: ThreadResponse) => void;
}

export default function ThreadActions({ thread, onDismissed, onFindTime, onForward }: Props) {
  const { t } = useTranslation();
  const { archiveThread, moveToInbox, snoozeThread } = useMailActions();
  const senderActions = useSenderRuleActions(thread.memory.person?.address);
  const [overlay, setOverlay] = useState<'snooze' | 'menu' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const isArchived =
    thread.state === 'archived' && !thread.isOutgoing && !thread.isOnHome && !thread.snoozedUntil;
  const mailActions: MenuAction[] = [
    { icon: CalendarPlus, label: t('thread.findTime'), onPress: () => onFindTime(thread) },
    { icon: Forward, label: t('thread.forward'), onPress: () => onForward(thread) },
  ];
  const menuActions = thread.isReadOnly ? senderActions : [...mailActions, ...senderActions];

  function handleArchive() {
    archiveThread(thread);
    onDismissed();
  }

  function handleMoveToInbox() {
    moveToInbox(thread);
    onDismissed();
  }

  function handleSnooze(until: string) {
    snoozeThread(thread, until);
    onDismissed();
  }

  return (
    <>
      {!thread.isReadOnly && (
        <>
          {isArchived ? (
            <IconButton
              icon={Inbox}
              label={t('inbox.actions.unarchive')}
              onPress={handleMoveToInbox}
            />
          ) : (
            <IconButton icon={Archive} label={t('inbox.actions.archive')} onPress={handleArchive} />
          )}
          <IconButton
            icon={AlarmClock}
            label={t('inbox.actions.snooze')}
            onPress={() => setOverlay('snooze')}
          />
        </>
      )}
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        isDisabled={menuActions.length === 0}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'snooze' && <SnoozeSheet onSnooze={handleSnooze} onClose={closeOverlay} />}
      {overlay === 'menu' && (
        <ActionMenu
          title={getCorrespondentLabel(thread)}
          actions={menuActions}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

import { useMailActions } from '../../hooks/useMailActions';
import type { RowOverlay } from '../../hooks/useRowCommands';
import DiscardReplyDialog from '../drafts/DiscardReplyDialog';
import ReplyPreviewSheet from '../drafts/ReplyPreviewSheet';
import SnoozeSheet from '../snooze/SnoozeSheet';

interface Props {
  overlay: RowOverlay;
  onEdit: () => void;
  onClose: () => void;
}

export default function RowOverlayView({ overlay, onEdit, onClose }: Props) {
  const { snoozeThread } = useMailActions();
  const { thread } = overlay;

  switch (overlay.type) {
    case 'snooze':
      return <SnoozeSheet onSnooze={until => snoozeThread(thread, until)} onClose={onClose} />;
    case 'discard':
      return <DiscardReplyDialog content={overlay.content} onClose={onClose} />;
    case 'preview':
      return (
        <ReplyPreviewSheet
          thread={thread}
          content={overlay.content}
          onEdit={onEdit}
          onClose={onClose}
        />
      );
  }
}

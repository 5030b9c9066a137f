import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import type { ThreadRow } from '../../api/generated';
import { useApproveThread } from '../../hooks/useApproveThread';
import type { DraftApproval } from '../../store/queue/draftActions';
import { getSendLabel } from '../../utils/threadText';
import ProposalSummary from '../proposals/ProposalSummary';
import { Button, Card, Row, Separator, Sheet } from '../ui';
import DraftText from './DraftText';
import Envelope from './Envelope';
import ToneChip from './ToneChip';

interface Props {
  thread: ThreadRow;
  content: DraftApproval;
  onEdit: () => void;
  onClose: () => void;
}

/** Shows a reply in full when its row cannot. */
export default function ReplyPreviewSheet({ thread, content, onEdit, onClose }: Props) {
  const { t } = useTranslation();
  const approveThread = useApproveThread();
  const { draft, proposal } = thread;

  function handleEdit() {
    onClose();
    onEdit();
  }

  function handleSend() {
    onClose();
    approveThread(thread, content);
  }

  return (
    <Sheet
      title={t('inbox.preview.title')}
      onClose={onClose}
      footer={
        <Row $gap="sm" $wrap>
          <Button size="large" variant="neutral" label={t('common.edit')} onPress={handleEdit} />
          <Button
            fillsRow
            size="large"
            icon={ArrowUp}
            label={getSendLabel(thread)}
            onPress={handleSend}
          />
        </Row>
      }
    >
      {proposal && <ProposalSummary proposal={proposal} />}
      <Card $color="inset" $gap="md">
        {draft && <Envelope fromAddress={draft.fromAddress} to={content.to} cc={content.cc} />}
        <Separator />
        <DraftText body={content.body} />
        {draft?.tone ? (
          <Row>
            <ToneChip tone={draft.tone} />
          </Row>
        ) : null}
      </Card>
    </Sheet>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { isUnsentStatus } from '../../utils/draftStatus';
import type { ReplyState } from '../../utils/replyState';
import { Banner } from '../ui';

interface Props {
  reply: ReplyState;
  onCancel: (submissionId: string) => void;
}

export default function ReplyNotice({ reply, onCancel }: Props) {
  const { t } = useTranslation();
  const { status, unsentReason: reason, submissionId } = reply;

  if (status === 'queued' && submissionId) {
    const action = { label: t('common.cancel'), onPress: () => onCancel(submissionId) };
    return <Banner icon={Clock} message={t('thread.editor.queued')} action={action} />;
  }
  if (status === 'sending') {
    return <Banner icon={Send} tone="primary" message={t('thread.editor.sending')} />;
  }
  if (isUnsentStatus(status)) {
    const tone = status === 'failed' ? 'error' : 'warning';
    return <Banner tone={tone} message={`${t(`inbox.unsent.${status}`)} · ${reason}`} />;
  }
  return null;
}

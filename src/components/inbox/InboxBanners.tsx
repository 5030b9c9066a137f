import { useTranslation } from 'react-i18next';
import { isUnansweredError } from '../../api/errors';
import { useAccountConnection } from '../../hooks/useAccountConnection';
import { useAccounts } from '../../hooks/useAccounts';
import type { Inbox } from '../../hooks/useInbox';
import { useSavedDrafts } from '../../hooks/useSavedDrafts';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedActions } from '../../store/queue/selectors';
import type { QueuedAction } from '../../store/queue/types';
import type { SavedDraft } from '../../utils/savedDrafts';
import AccountConnectionView from '../accounts/AccountConnectionView';
import { Banner, OfflineBanner } from '../ui';
import AccountNotice from './AccountNotice';

interface Props {
  inbox: Inbox;
  onOpen: (destination: 'Accounts' | 'SavedDrafts') => void;
}

function isPendingReply({ type, status, payload }: QueuedAction): boolean {
  const hasReply = type === 'sendDraft' || (type === 'acceptProposal' && Boolean(payload.reply));
  return hasReply && status === 'pending';
}

/** Unsent messages that have no row on Home. */
function countUnsentMessages({ threads }: Inbox, drafts: SavedDraft[]): number {
  return drafts.filter(
    ({ unsentReason, content }) =>
      unsentReason && threads?.every(({ thread }) => thread.threadId !== content.threadId),
  ).length;
}

export default function InboxBanners({ inbox, onOpen }: Props) {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const connection = useAccountConnection();
  const actions = useAppSelector(selectQueuedActions);
  const replyCount = actions.filter(isPendingReply).length;
  const unsentCount = countUnsentMessages(inbox, useSavedDrafts().drafts);
  const { isError, error, refetch } = inbox.query;

  return (
    <>
      <OfflineBanner
        message={replyCount ? t('inbox.banners.queuedReplies', { count: replyCount }) : undefined}
      />
      {inbox.threads && isError && !isUnansweredError(error) && (
        <Banner
          message={t('common.refreshFailed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {accounts.map(account => (
        <AccountNotice
          key={account.id}
          account={account}
          onReconnect={() => connection.reconnectAccount(account)}
          onManage={() => onOpen('Accounts')}
        />
      ))}
      <AccountConnectionView connection={connection} />
      {unsentCount > 0 && (
        <Banner
          tone="error"
          message={t('inbox.banners.unsentMessages', { count: unsentCount })}
          action={{ label: t('inbox.banners.openDrafts'), onPress: () => onOpen('SavedDrafts') }}
        />
      )}
    </>
  );
}

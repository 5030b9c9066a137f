import FilePen from 'lucide-react-native/icons/file-pen';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import SavedDraftCard from '../components/compose/SavedDraftCard';
import {
  DeferredRows,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  Section,
  StackHeader,
} from '../components/ui';
import { useSavedDrafts } from '../hooks/useSavedDrafts';
import type { SavedDraft } from '../utils/savedDrafts';

const GROUPS = ['needsAttention', 'outgoing', 'saved'] as const;

type Group = (typeof GROUPS)[number];

interface Props {
  onBack: () => void;
  onCompose: (draftId?: string) => void;
  onOpenThread: (threadId: string) => void;
}

function getGroup({ sendStatus }: SavedDraft): Group {
  if (sendStatus === 'queued' || sendStatus === 'sending') {
    return 'outgoing';
  }
  return sendStatus ? 'needsAttention' : 'saved';
}

export default function SavedDraftsScreen({ onBack, onCompose, onOpenThread }: Props) {
  const { t } = useTranslation();
  const { query, drafts } = useSavedDrafts();
  // Drafts on this device are shown even if the server's list has never loaded.
  const currentData = query.data || drafts.length > 0 ? drafts : undefined;

  function handleOpen({ content: { draftId, threadId } }: SavedDraft): void {
    if (threadId) {
      onOpenThread(threadId);
    } else {
      onCompose(draftId);
    }
  }

  function renderGroup(group: Group) {
    const groupDrafts = drafts.filter(draft => getGroup(draft) === group);
    return (
      groupDrafts.length > 0 && (
        <Section key={group} title={t(`compose.drafts.${group}`)}>
          <DeferredRows>
            {groupDrafts.map(draft => (
              <SavedDraftCard
                key={draft.content.draftId}
                draft={draft}
                onOpen={group === 'outgoing' ? undefined : () => handleOpen(draft)}
              />
            ))}
          </DeferredRows>
        </Section>
      )
    );
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('compose.drafts.title')}
          onBack={onBack}
          actions={
            <IconButton icon={SquarePen} label={t('compose.titles.new')} onPress={onCompose} />
          }
        />
      }
    >
      <QueryView query={{ ...query, currentData }}>
        {() =>
          drafts.length > 0 ? (
            GROUPS.map(renderGroup)
          ) : (
            <EmptyState
              icon={FilePen}
              title={t('compose.drafts.empty.title')}
              message={t('compose.drafts.empty.message')}
              action={{ label: t('compose.drafts.empty.action'), onPress: onCompose }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

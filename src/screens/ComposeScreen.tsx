import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import ComposeEditor from '../components/compose/ComposeEditor';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonRows,
  StackHeader,
} from '../components/ui';
import { useComposeSource, type ComposeParams } from '../hooks/useComposeSource';

interface Props {
  params: ComposeParams;
  onClose: () => void;
  onOpenDrafts: () => void;
  /** Called after the screen has closed, when the user undoes Send. */
  onReopen: (draftId: string) => void;
}

export default function ComposeScreen({ params, ...callbacks }: Props) {
  const { t } = useTranslation();
  const { query, initialContent, ...source } = useComposeSource(params);

  if (initialContent) {
    return <ComposeEditor initialContent={initialContent} {...source} {...callbacks} />;
  }

  function renderStatus() {
    if (query.error) {
      return (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    }
    if (query.isFetching) {
      return (
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      );
    }
    return (
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('compose.missing.title')}
        message={t('compose.missing.message')}
        action={{ label: t('compose.missing.action'), onPress: callbacks.onOpenDrafts }}
      />
    );
  }

  return <Screen header={<StackHeader onClose={callbacks.onClose} />}>{renderStatus()}</Screen>;
}

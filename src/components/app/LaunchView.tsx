import { useAppDispatch } from '../../store/hooks';
import { refetchActiveQueries } from '../../store/syncListeners';
import { CenteredPage, ErrorState, Logo } from '../ui';

interface Props {
  error: unknown;
}

export default function LaunchView({ error }: Props) {
  const dispatch = useAppDispatch();

  return (
    <CenteredPage>
      {error ? (
        <ErrorState error={error} onRetry={() => dispatch(refetchActiveQueries())} />
      ) : (
        <Logo size={96} />
      )}
    </CenteredPage>
  );
}

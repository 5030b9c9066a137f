import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { AccountConnection } from '../../hooks/useAccountConnection';
import { Banner } from '../ui';
import ConsentModal from './ConsentModal';

interface Props {
  connection: AccountConnection;
}

/** Outlook's consent page while it is open, and the last failure with its retry. */
export default function AccountConnectionView({ connection: { failure, webViewSession } }: Props) {
  const { t } = useTranslation();

  return (
    <>
      {failure && (
        <Banner
          tone="error"
          message={getErrorMessage(failure.error)}
          action={{ label: t('onboarding.connection.retry'), onPress: failure.retry }}
        />
      )}
      {webViewSession && <ConsentModal session={webViewSession} />}
    </>
  );
}

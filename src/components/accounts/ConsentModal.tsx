import { useTranslation } from 'react-i18next';
import type { WebViewSession } from '../../hooks/useAccountConnection';
import { useServices } from '../../services/ServicesContext';
import { Screen, StackHeader } from '../ui';
import Overlay from '../ui/Overlay';

interface Props {
  session: WebViewSession;
}

export default function ConsentModal({ session: { authorizationUrl, onFinish, onError } }: Props) {
  const { t } = useTranslation();
  const { authBrowser, components } = useServices();
  const title = t('onboarding.connection.outlookTitle');

  function handleClose() {
    onFinish(null);
  }

  return (
    <Overlay aria-label={title} animationType="slide" onRequestClose={handleClose}>
      <Screen header={<StackHeader title={title} onClose={handleClose} />} isScrollable={false}>
        <components.OAuthView
          authorizationUrl={authorizationUrl}
          returnUrl={authBrowser.returnUrl}
          onReturn={onFinish}
          onError={onError}
        />
      </Screen>
    </Overlay>
  );
}

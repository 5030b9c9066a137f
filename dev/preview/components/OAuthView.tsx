import { useEffect } from 'react';
import type { OAuthViewProps } from '../../../src/services/nativeComponents';

type Props = Pick<OAuthViewProps, 'authorizationUrl' | 'onReturn'>;

export default function OAuthView({ authorizationUrl, onReturn }: Props) {
  useEffect(() => {
    // public/oauth.html posts the message.
    function handleMessage({ origin, data }: MessageEvent<{ oauthReturnUrl?: string }>) {
      if (origin === window.location.origin && data.oauthReturnUrl) {
        onReturn(data.oauthReturnUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onReturn]);

  return <iframe className="oauth-view" title="Authorization" src={authorizationUrl} />;
}

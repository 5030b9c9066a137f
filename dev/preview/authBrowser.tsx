import { createRoot } from 'react-dom/client';
import type { AuthBrowser } from '../../src/services/types';
import OAuthView from './components/OAuthView';

export const authBrowser: AuthBrowser = {
  returnUrl: `${window.location.origin}/oauth.html`,

  async authorize(authorizationUrl) {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const returnedUrl = await new Promise<string | null>(resolve =>
      root.render(
        <div className="auth-browser">
          <button onClick={() => resolve(null)}>Cancel</button>
          <OAuthView authorizationUrl={authorizationUrl} onReturn={resolve} />
        </div>,
      ),
    );
    root.unmount();
    container.remove();
    return returnedUrl;
  },
};

import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import type { AuthBrowser } from '../types';

const RETURN_URL = 'dayfold://oauth';

function showBrowserUntilClosed(url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    openBrowser(url, { dismissButtonStyle: 'cancel', onClose: resolve }).catch(reject);
  });
}

export const authBrowser: AuthBrowser = {
  returnUrl: RETURN_URL,
  async authorize(authorizationUrl) {
    let returnedUrl: string | null = null;
    // Both platforms deliver the deep link before they report that the browser has closed.
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(RETURN_URL)) {
        returnedUrl = url;
        closeBrowser();
      }
    });

    try {
      await showBrowserUntilClosed(authorizationUrl);
      return returnedUrl;
    } finally {
      subscription.remove();
    }
  },
};

import type { ApiServer } from '../api-server/server';
import type { FakeBilling } from '../fakes/billing';
import type { FakePush } from '../fakes/push';

export const TOKEN_STORAGE_KEY = 'dayfold.sessionToken';

export interface PreviewFakes {
  billing: FakeBilling;
  push: FakePush;
  /** Present under `npm run dev:app` only. */
  apiServer?: ApiServer;
}

declare global {
  interface Window {
    /** For the control panel and end-to-end tests. */
    fakes: PreviewFakes;
  }
}

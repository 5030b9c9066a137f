import type { Provider } from '../api/generated';

export const MAIL_PROVIDERS: Provider[] = ['gmail', 'outlook'];

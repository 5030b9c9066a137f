import { test as baseTest, expect } from '@playwright/test';
import { control } from './clients';
import { deleteCreatedUsers } from './users';

// Chromium logs every refused or unanswered request, including those that the app handles.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Deletes the test's users, whose polls and briefs would otherwise slow later tests. */
  userCleanup: void;
  /** Fails the test if the page threw an exception or logged an error. */
  consoleErrors: string[];
  /** Moves the running clocks of the stack and the page. For `*.clock.spec.ts` files only. */
  setClock: (now: Date | string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  userCleanup: [
    async ({}, provide) => {
      await provide();
      await deleteCreatedUsers();
    },
    { auto: true },
  ],

  consoleErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.message));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  setClock: async ({ page }, provide) => {
    await provide(async now => {
      await control.put('/clock', { now });
      await page.clock.setSystemTime(now);
    });
    await control.put('/clock', { now: null });
  },
});

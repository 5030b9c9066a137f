import { expect, type Page } from '@playwright/test';
import type { PageThreadRow } from '../../src/api/generated';
import { openApp } from '../support/app';
import { control, createApiClient } from '../support/clients';
import { interceptApi } from './routes';
import type { Scene } from './scene';
import { runStep } from './steps';

// Covers the app's debounced requests and its layout passes.
export const RENDER_DELAY_MS = 400;

async function findThreadPath(token: string, name: string): Promise<string> {
  const response = await createApiClient(token).get<PageThreadRow>('/messages');
  const thread = response.data.items.find(({ correspondent }) => correspondent.name.includes(name));
  if (!thread) {
    throw new Error(`threadWith "${name}" matches no thread in the inbox`);
  }
  return `/threads/${thread.threadId}`;
}

async function launchApp(page: Page, { user = 'sample', path = '/', threadWith }: Scene) {
  const token = process.env[`SESSION_TOKEN_${user}`];
  if (token) {
    await openApp(page, { token }, threadWith ? await findThreadPath(token, threadWith) : path);
  } else {
    await page.goto(path);
  }
  await page.getByRole('button').first().waitFor();
}

export async function openScene(page: Page, scene: Scene): Promise<void> {
  const countPendingRequests = await interceptApi(page, scene.routes);

  async function waitForResponses() {
    do {
      await expect.poll(countPendingRequests).toBe(0);
      await page.waitForTimeout(RENDER_DELAY_MS);
    } while (countPendingRequests() > 0);
  }

  await page.clock.setSystemTime((await control.get('/clock')).data.now);
  await launchApp(page, scene);
  await waitForResponses();
  for (const step of scene.steps ?? []) {
    await runStep(page, step);
    await waitForResponses();
  }
}

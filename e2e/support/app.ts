import type { Locator, Page } from '@playwright/test';
import { TOKEN_STORAGE_KEY } from '../../dev/preview/fakes';
import type { TestUser } from './users';

type ConsentDecision = 'Allow' | 'Deny' | 'Allow calendar only' | 'Needs administrator approval';

/** Opens the app with the session of `user`. `path` is a deep link without its scheme. */
export async function openApp(
  page: Page,
  user: Pick<TestUser, 'token'>,
  path = '/',
): Promise<void> {
  // A static page gives access to the origin's storage without starting the app.
  await page.goto('/oauth.html');
  await page.evaluate(
    ([key, token]) => {
      localStorage.clear();
      localStorage.setItem(key, token);
    },
    [TOKEN_STORAGE_KEY, user.token],
  );
  await page.goto(path);
}

/** Answers the emulated provider's consent page as `address`. */
export async function answerConsent(
  page: Page,
  address: string,
  decision: ConsentDecision = 'Allow',
): Promise<void> {
  const consentPage = page.frameLocator('iframe[title=Authorization]');
  await consentPage.getByRole('textbox', { name: 'Email address' }).fill(address);
  await consentPage.getByRole('button', { name: decision, exact: true }).click();
}

/** FlashList recycles its rows, so their DOM order can differ from their order on screen. */
export function getTextsInVisualOrder(locator: Locator): Promise<(string | null)[]> {
  return locator.evaluateAll(elements =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(element => element.textContent),
  );
}

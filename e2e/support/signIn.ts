import type { Page } from '@playwright/test';
import { control } from './clients';

/** Requests a code from the email form that the page shows, and enters it. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  const response = await control.get('/sign-in-code', { params: { email } });
  await codeField.fill(response.data.code);
}

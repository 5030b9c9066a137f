import type { Page } from '@playwright/test';
import type { Step } from './scene';

type Role = Parameters<Page['getByRole']>[0];

// A sheet or dialog follows the screen that it covers, so the last match is the topmost one.
export function pressControl(role: Role, name: string | RegExp) {
  return (page: Page) => page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(label: string, text: string): Step {
  return page => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function scrollToText(text: string): Step {
  return page => page.getByText(text).last().scrollIntoViewIfNeeded();
}

export function disconnectNetwork(page: Page): Promise<void> {
  return page.context().setOffline(true);
}

export function runStep(page: Page, step: Step): Promise<unknown> {
  return typeof step === 'function' ? step(page) : pressControl('button', step)(page);
}

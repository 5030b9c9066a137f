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

/** Returns the app to the foreground on a device that is now in `timeZone`. */
export function changeDeviceTimeZone(timeZone: string): Step {
  return page =>
    page.evaluate(newTimeZone => {
      const { resolvedOptions } = Intl.DateTimeFormat.prototype;
      Intl.DateTimeFormat.prototype.resolvedOptions = function () {
        return { ...resolvedOptions.call(this), timeZone: newTimeZone };
      };
      document.dispatchEvent(new Event('visibilitychange'));
    }, timeZone);
}

export function runStep(page: Page, step: Step): Promise<unknown> {
  return typeof step === 'function' ? step(page) : pressControl('button', step)(page);
}

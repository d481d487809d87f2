import type { Page } from 'playwright-core';
import type { Locale } from '@/services/locale';
import type { BackendUser, TemporaryBackend } from '../backend/temporary-backend';

export interface SceneContext extends Pick<Locale, 't' | 'language'> {
  page: Page;
  backend: TemporaryBackend;
}

/** One screen in one state. Each file in scenes/ default-exports an array of these. */
export interface Scene {
  name: string;
  route: string;
  /** A test login's email address, or a function that prepares a user. Omit it for a guest. */
  user?: string | ((backend: TemporaryBackend) => Promise<BackendUser | null>);
  preferences?: object;
  /** Runs before the screen opens. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Brings the opened screen into the state to capture. */
  interact?: (context: SceneContext) => Promise<void>;
}

export const RESIDENT = 'resident@example.com';
export const NATIONAL = 'national@example.com';
export const BUSINESS_OWNER = 'business@example.com';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  const field = page.getByLabel(label, { exact: true }).last();
  // Unlike fill, click waits until a sheet has stopped moving.
  await field.click();
  await field.fill(text);
}

export async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  // NetInfo listens to the Network Information API, which Chromium's emulation does not notify.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { createDeviceStorageEntries } from '../backend/device-storage';
import type { BackendUser } from '../backend/temporary-backend';

/** Nothing listens on these addresses: the page's requests to them are intercepted. */
export const PREVIEW_URL = 'http://localhost:8081';
export const PREVIEW_API_URL = `${PREVIEW_URL}/api`;

const ACTION_TIMEOUT_MS = 45_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 21 };
const DOWNTOWN_POSITION = { latitude: 25.1972, longitude: 55.2744 };

interface ScenePageOptions {
  bundleDirectory: string;
  apiUrl: string;
  viewport: { width: number; height: number };
  user: BackendUser | null;
  preferences: object;
}

/** Opens a phone-sized page with its own storage, served from the exported bundle. */
export async function openScenePage(browser: Browser, options: ScenePageOptions): Promise<Page> {
  const { bundleDirectory, apiUrl, viewport, user, preferences } = options;
  const storageEntries = createDeviceStorageEntries(user, preferences);
  if (user) {
    storageEntries.push(['liwan.dev.session', JSON.stringify(user)]);
  }
  const localStorage = storageEntries.map(([name, value]) => ({ name, value }));

  const page = await browser.newPage({
    viewport,
    reducedMotion: 'reduce',
    geolocation: DOWNTOWN_POSITION,
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.route(`${PREVIEW_URL}/**`, async (route) => {
    const url = route.request().url();
    if (url.startsWith(PREVIEW_API_URL)) {
      const response = await route.fetch({ url: url.replace(PREVIEW_API_URL, apiUrl) });
      return route.fulfill({ response });
    }
    const filePath = path.join(bundleDirectory, decodeURIComponent(new URL(url).pathname));
    const isAsset = path.extname(filePath) !== '' && existsSync(filePath);
    return route.fulfill({ path: isAsset ? filePath : path.join(bundleDirectory, 'index.html') });
  });

  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}

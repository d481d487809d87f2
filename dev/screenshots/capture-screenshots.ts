// Usage: npm run screenshots -- [--small] [--reuse-bundle] [area or area-scene prefix ...]
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { LOCALES, type Locale } from '@/services/locale';
import { TemporaryBackend, type BackendUser } from '../backend/temporary-backend';
import { launchChromium, writeContactSheet } from './chromium';
import type { Scene } from './scene';
import { openScenePage, PREVIEW_API_URL, PREVIEW_URL } from './scene-page';

const OUTPUT_DIRECTORY = 'screenshots';
const BUNDLE_DIRECTORY = path.resolve('dev/dist');
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const RENDER_DELAY_MS = 400;

const { values: flags, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: { small: { type: 'boolean' }, 'reuse-bundle': { type: 'boolean' } },
});

const DEVICE = flags.small
  ? { viewport: { width: 320, height: 640 }, textSize: 'largest', fileSuffix: '-small' }
  : { viewport: { width: 390, height: 844 }, textSize: 'standard', fileSuffix: '' };

const backend = new TemporaryBackend();
const testLoginByEmail = new Map<string, BackendUser>();

function exportPreviewBundle(): void {
  const exportArguments = ['export', 'dev', '--platform', 'web', '--no-minify'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: PREVIEW_API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function loadScenes(): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const { default: areaScenes } = (await import(`./scenes/${fileName}`)) as { default: Scene[] };
    const area = path.basename(fileName, '.ts');
    scenes.push(...areaScenes.map((scene) => ({ ...scene, name: `${area}-${scene.name}` })));
  }
  return scenes.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

/** A test login signs in once, since an identifier gets only 10 codes an hour. */
async function prepareUser({ user }: Scene): Promise<BackendUser | null> {
  if (typeof user !== 'string') {
    return user ? user(backend) : null;
  }
  const testLogin = testLoginByEmail.get(user) ?? (await backend.signIn(user));
  testLoginByEmail.set(user, testLogin);
  return testLogin;
}

/** Returns the light and the dark image of `scene` in one language. */
async function captureScene(
  browser: Browser,
  scene: Scene,
  { t, language }: Locale,
): Promise<[Buffer, Buffer]> {
  const page = await openScenePage(browser, {
    bundleDirectory: BUNDLE_DIRECTORY,
    apiUrl: backend.apiUrl,
    viewport: DEVICE.viewport,
    user: await prepareUser(scene),
    preferences: { language, textSize: DEVICE.textSize, ...scene.preferences },
  });
  page.on('pageerror', (error) => reportFailure(scene, error));
  const loadingIndicator = page.getByLabel(t('common.loading')).filter({ visible: true }).first();
  const context = { page, backend, t, language };
  try {
    await scene.prepare?.(context);
    await page.goto(PREVIEW_URL + scene.route, { waitUntil: 'networkidle' });
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
    await scene.interact?.(context);
    await loadingIndicator.waitFor({ state: 'hidden' });
    await page.waitForTimeout(RENDER_DELAY_MS);
    const lightImage = await page.screenshot();
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(RENDER_DELAY_MS);
    return [lightImage, await page.screenshot()];
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
    await backend.clearFaults();
  }
}

function reportFailure(scene: Scene, error: unknown): void {
  console.error(`Scene ${scene.name} failed:`, error);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  if (!flags['reuse-bundle']) {
    exportPreviewBundle();
  }
  const browser = await launchChromium();
  await backend.start();

  for (const scene of await loadScenes()) {
    try {
      const [englishLight, englishDark] = await captureScene(browser, scene, LOCALES.en);
      const [arabicLight, arabicDark] = await captureScene(browser, scene, LOCALES.ar);
      const outputPath = path.join(OUTPUT_DIRECTORY, `${scene.name}${DEVICE.fileSuffix}.png`);
      await writeContactSheet(
        browser,
        [englishLight, arabicLight, englishDark, arabicDark],
        outputPath,
      );
      console.log(outputPath);
    } catch (error) {
      reportFailure(scene, error);
    }
  }
  await Promise.all([browser.close(), backend.stop()]);
}

void captureScreenshots();

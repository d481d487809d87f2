import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
}

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return chromium.launch({ executablePath });
}

/** Writes `images` side by side into one PNG file. */
export async function writeContactSheet(
  browser: Browser,
  images: Buffer[],
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage();
  const imageTags = images.map(
    (image) =>
      `<img style="border-radius:32px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display:inline-flex;gap:16px;padding:16px;background:#8c8678">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}

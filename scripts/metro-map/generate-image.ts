// Usage: npm run generate:metro-map
import { readFile, writeFile } from 'node:fs/promises';
import { METRO_MAP_SIZE } from '@/constants/metro-lines';
import { launchChromium } from '@/dev/screenshots/chromium';
import { drawMetroMap } from './drawing';

const OUTPUT_PATH = 'assets/images/metro-map.webp';
const FONT_PATH =
  require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf');
const PIXELS_PER_UNIT = 2;

async function generateImage(): Promise<void> {
  const fontData = await readFile(FONT_PATH, 'base64');
  const browser = await launchChromium();
  const page = await browser.newPage({
    viewport: {
      width: METRO_MAP_SIZE.width * PIXELS_PER_UNIT,
      height: METRO_MAP_SIZE.height * PIXELS_PER_UNIT,
    },
  });
  await page.setContent(`
    <style>
      @font-face { font-family: Plex; src: url(data:font/ttf;base64,${fontData}); }
      body { margin: 0; font-family: Plex; }
    </style>
    ${drawMetroMap()}`);
  await page.evaluate('document.fonts.ready');

  // Playwright's own screenshots cannot be WebP.
  const devToolsSession = await page.context().newCDPSession(page);
  const image = await devToolsSession.send('Page.captureScreenshot', {
    format: 'webp',
    quality: 85,
  });
  await writeFile(OUTPUT_PATH, image.data, 'base64');
  await browser.close();
}

void generateImage();

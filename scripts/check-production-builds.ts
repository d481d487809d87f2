// Checks the output of `expo export --source-maps` in dist/ and of the server's build.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { TEST_CARD_NUMBERS } from '../server/dev/test-cards';
import { TEST_LOGINS } from '../server/dev/test-logins';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const APP_DIRECTORY = 'dist';
const SERVER_DIRECTORY = 'server/dist';
const MAX_BUNDLE_BYTES = 8_000_000;
const MAX_ASSET_BYTES = 2_500_000;

const DEV_PATH_PATTERN = /(^|\/)dev\//;
const DEV_IMPORT_PATTERN = /['"]\.[^'"\n]*\/dev\/[^'"\n]*['"]/g;
const TEST_VALUES = [
  ...Object.values(TEST_CARD_NUMBERS),
  ...Object.values(TEST_LOGINS).flatMap(({ email, mobile, nationalId }) => [
    email,
    mobile.replace('+971', ''),
    nationalId,
  ]),
];

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function readAppJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8')) as Content;
}

function checkSize(label: string, relativePaths: string[], maxBytes: number): void {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(APP_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  console.log(`${label}: ${byteCount} of ${maxBytes} bytes`);
  if (byteCount > maxBytes) {
    reportFailure(`${label}: ${byteCount - maxBytes} bytes over budget`);
  }
}

function checkFile(buildName: string, filePath: string, content: string): void {
  if (DEV_PATH_PATTERN.test(filePath)) {
    reportFailure(`${buildName}: ${filePath} is in a dev directory`);
  }
  // Numbers may be written in groups, as 4242 4242 or 784-1988.
  const ungroupedContent = content.replace(/(?<=\d)[ -](?=\d)/g, '');
  const testValues = TEST_VALUES.filter((value) => ungroupedContent.includes(value));
  for (const match of [...testValues, ...(content.match(DEV_IMPORT_PATTERN) ?? [])]) {
    reportFailure(`${buildName}: ${filePath} contains ${match}`);
  }
}

function checkApp(platform: string, { bundle, assets }: PlatformFiles): void {
  const assetPaths = assets.map((asset) => asset.path);
  checkSize(`${platform} bundle`, [bundle], MAX_BUNDLE_BYTES);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSET_BYTES);

  // Only the bytecode holds the inlined values of EXPO_PUBLIC_ variables.
  checkFile(platform, bundle, readFileSync(path.join(APP_DIRECTORY, bundle), 'latin1'));
  const sourceMap = readAppJson<{ sources: string[]; sourcesContent: string[] }>(`${bundle}.map`);
  for (const [index, source] of sourceMap.sources.entries()) {
    if (!source.includes('node_modules/')) {
      checkFile(platform, source, sourceMap.sourcesContent[index] ?? '');
    }
  }
}

function checkServer(): void {
  for (const relativePath of readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
    const filePath = path.join(SERVER_DIRECTORY, relativePath);
    if (statSync(filePath).isFile()) {
      checkFile('server', relativePath, readFileSync(filePath, 'utf8'));
    }
  }
}

const { fileMetadata } = readAppJson<{ fileMetadata: Record<'ios' | 'android', PlatformFiles> }>(
  'metadata.json',
);
checkApp('ios', fileMetadata.ios);
checkApp('android', fileMetadata.android);
checkServer();

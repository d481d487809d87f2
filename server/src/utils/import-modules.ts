import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports, in path order, every file below `directory` whose name matches `fileNamePattern`. */
export async function importModules<Module>(
  directory: string,
  fileNamePattern: RegExp,
): Promise<Module[]> {
  const filePaths = await readdir(directory, { recursive: true });
  const moduleUrls = filePaths
    .filter((filePath) => fileNamePattern.test(basename(filePath)))
    .sort()
    .map((filePath) => pathToFileURL(join(directory, filePath)).href);
  return Promise.all(moduleUrls.map((moduleUrl) => import(moduleUrl) as Promise<Module>));
}

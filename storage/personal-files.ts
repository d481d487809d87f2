import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'Export';

/** Expo's modules write receipt PDFs and attached photos to the last three. */
const PERSONAL_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Print',
  'ImagePicker',
  'ImageManipulator',
];

/** Returns the file's URI. The file outlives the share sheet, as an app can read it later. */
export function writeExportFile(fileName: string, content: string): string {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  return file.uri;
}

export function deletePersonalFiles(): void {
  for (const directoryName of PERSONAL_DIRECTORY_NAMES) {
    try {
      new Directory(Paths.cache, directoryName).delete();
    } catch {
      // A directory exists only once its feature has been used.
    }
  }
}

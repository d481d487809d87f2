import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { writeExportFile } from '@/storage/personal-files';
import type { Schema } from '@/types/api';

export async function shareDataExport(
  dataExport: Schema<'DataExport'>,
  dialogTitle: string,
): Promise<void> {
  if (!(await isAvailableAsync())) {
    throw new Error('The device cannot share files');
  }
  const uri = writeExportFile('liwan-data.json', JSON.stringify(dataExport, null, 2));
  await shareAsync(uri, { dialogTitle, mimeType: 'application/json', UTI: 'public.json' });
}

import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { Schema } from '@/types/api';
import type { Locale } from './locale';
import { renderReceiptHtml } from './payment-receipt-html';

/** In points. Only iOS reads `margins`; Android reads the document's @page rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** Returns the URI of the PDF, in the cache directory. */
export async function createReceiptPdf(
  payment: Schema<'Payment'>,
  locale: Locale,
): Promise<string> {
  if (!(await isAvailableAsync())) {
    throw new Error('The device cannot share files');
  }
  const { uri } = await printToFileAsync({ ...A4_PAGE, html: renderReceiptHtml(payment, locale) });
  return uri;
}

export function sharePdf(uri: string, dialogTitle: string): Promise<void> {
  return shareAsync(uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

import { LOGO_PATH, PALETTES } from '@/constants/theme';
import type { Schema } from '@/types/api';
import { isolateLeftToRight } from '@/utils/characters';
import type { Locale } from './locale';
import { listItemDetails, listPaymentDetails, type ReceiptDetail } from './payment-details';
import { getItemSubtitle, getItemTitle } from './payment-text';

const colors = PALETTES.light;

// The print view cannot read the app's bundled font, so the document uses the system's.
const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { margin: 0; color: ${colors.text}; font: 14px/1.6 system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 10px; padding-bottom: 16px; border-bottom: 3px solid ${colors.primary}; font-size: 22px; font-weight: 700; }
  h1 { margin: 0; margin-inline-start: auto; font-size: 18px; }
  table { width: 100%; margin-top: 20px; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4px 0; vertical-align: top; }
  th { font-weight: inherit; text-align: start; overflow-wrap: anywhere; }
  td { text-align: end; white-space: nowrap; }
  small { display: block; font-weight: 400; white-space: pre-line; }
  small, .detail th { color: ${colors.textMuted}; }
  .item, .total { border-top: 1px solid ${colors.border}; font-weight: 600; }
  .item > *, .total > * { padding: 10px 0; }
  .total { border-top: 2px solid ${colors.text}; font-size: 18px; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRow(className: string, label: string, value: string, subtitle = ''): string {
  return `<tr class="${className}">
    <th>${escapeHtml(label)}<small>${escapeHtml(subtitle)}</small></th>
    <td><bdi>${escapeHtml(value)}</bdi></td>
  </tr>`;
}

function renderDetails(details: ReceiptDetail[]): string {
  return details.map(({ label, value }) => renderRow('detail', label, value)).join('');
}

/** Details go under the title, so that a balance is not read as part of the total. */
function renderItem(item: Schema<'PaymentItem'>, locale: Locale): string {
  const { t, formatAmount } = locale;
  const details = listItemDetails(item, locale).map(
    ({ label, value, isReference }) =>
      `${label}: ${isReference ? isolateLeftToRight(value) : value}`,
  );
  const subtitle = [getItemSubtitle(item, t), ...details].filter(Boolean).join('\n');
  return renderRow('item', getItemTitle(item, t), formatAmount(item.amountFils), subtitle);
}

export function renderReceiptHtml(payment: Schema<'Payment'>, locale: Locale): string {
  const { t, language, direction, formatAmount } = locale;
  return `<!DOCTYPE html>
<html lang="${language}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <title>${t('payments.receipt.title')}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>
      <svg width="32" height="32" viewBox="0 0 32 32"><path fill="${colors.primary}" d="${LOGO_PATH}"/></svg>
      ${t('common.appName')}
      <h1>${t('payments.receipt.title')}</h1>
    </header>
    <table>${renderDetails(listPaymentDetails(payment, locale))}</table>
    <table>
      ${payment.items.map((item) => renderItem(item, locale)).join('')}
      ${renderRow('total', t('payments.total'), formatAmount(payment.totalFils))}
    </table>
  </body>
</html>`;
}

import { LOCALES } from '@/services/locale';
import { listItemDetails } from '@/services/payment-details';
import { renderReceiptHtml } from '@/services/payment-receipt-html';

const ITEM = {
  kind: 'trade_name',
  agency: 'economy',
  subject: '<b>Salt & Sand</b>',
  amountFils: 62_000,
  balanceFils: null,
  confirmationNumber: null,
  expiryDate: null,
  endsAt: null,
};

const PAYMENT = {
  status: 'succeeded',
  items: [ITEM],
  totalFils: 62_000,
  receiptNumber: 'LW-7K4M-92QD-01AB',
  cardBrand: 'Visa',
  cardLast4: '4242',
  createdAt: '2027-01-08T05:41:00Z',
};

describe('listItemDetails', () => {
  it.each([
    [{ kind: 'topup', balanceFils: 5000 }, 'New balance', 'AED 50.00'],
    [{ kind: 'bill', balanceFils: 5000 }, 'Remaining due', 'AED 50.00'],
    [{ kind: 'renewal', expiryDate: '2028-02-01' }, 'New expiry date', '1 Feb 2028'],
    [{ kind: 'trade_name', expiryDate: '2027-03-09' }, 'Reserved until', '9 Mar 2027'],
    [{ kind: 'trade_name', confirmationNumber: 'TN-1' }, 'Reservation number', 'TN-1'],
    [{ kind: 'parking', endsAt: '2027-01-08T07:00:00Z' }, 'Parking ends', '8 Jan 2027, 11:00 AM'],
  ])('shows %j as "%s"', (fields, label, value) => {
    expect(listItemDetails({ ...ITEM, ...fields }, LOCALES.en)).toMatchObject([{ label, value }]);
  });

  it('shows no remainder for a bill that is paid in full', () => {
    expect(listItemDetails({ ...ITEM, kind: 'bill', balanceFils: 0 }, LOCALES.en)).toEqual([]);
  });
});

describe('renderReceiptHtml', () => {
  it("escapes the user's text", () => {
    expect(renderReceiptHtml(PAYMENT, LOCALES.en)).toContain('&#60;b&#62;Salt &#38; Sand');
  });

  it('keeps a balance out of the column of amounts', () => {
    const items = [{ ...ITEM, kind: 'topup', agency: 'toll', balanceFils: 5000 }];

    expect(renderReceiptHtml({ ...PAYMENT, items }, LOCALES.en)).toContain(
      'New balance: AED 50.00</small>',
    );
  });

  it('writes Arabic from right to left', () => {
    const html = renderReceiptHtml(PAYMENT, LOCALES.ar);

    expect(html).toContain('<html lang="ar" dir="rtl">');
    expect(html).toContain('620.00 د.إ');
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { payThroughApi } from '@/dev/backend/payments';
import { TEST_CARD_NUMBERS } from '@/server/dev/test-cards';
import { backend, launchApp } from '../support/app';
import { setOnline } from '../support/network';
import { pressButton } from '../support/user-actions';

function payDonation(user, amountFils = 1000, cardNumber?: string) {
  const items = [{ kind: 'donation', refId: 'charity_a', amountFils }];
  return payThroughApi(backend, user, { items, cardNumber });
}

describe('the history', () => {
  it('marks failed and refunded payments under their month', async () => {
    const user = await backend.signIn();
    await payDonation(user, 2000, TEST_CARD_NUMBERS.declined);
    await backend.setFault('charity_a', 'reject_credit');
    const { createdAt } = await payDonation(user, 3000);
    const monthFormat = { month: 'long', year: 'numeric', timeZone: 'Asia/Dubai' } as const;

    await launchApp({ route: '/payments', user });

    expect(await screen.findByRole('button', { name: 'AED 20.00' })).toHaveTextContent(/Failed/);
    expect(screen.getByRole('button', { name: 'AED 30.00' })).toHaveTextContent(/Refunded/);
    expect(screen.getByText(new Date(createdAt).toLocaleString('en', monthFormat))).toBeVisible();
  });

  it('marks a payment as pending until it has a result', async () => {
    const user = await backend.signIn();
    await backend.setFault('payments', 'drop_response');
    await payDonation(user);
    await launchApp({ route: '/payments', user });
    await screen.findByText('Pending');

    await backend.clearFaults();

    await waitFor(() => expect(screen.queryAllByText('Pending')).toHaveLength(0));
  });

  it('loads older payments at the end of the list', async () => {
    const user = await backend.signIn();
    const oldestPayment = await payDonation(user, 7700);
    await Promise.all(Array.from({ length: 20 }, () => payDonation(user)));
    await launchApp({ route: '/payments', user });
    const [firstAmount] = await screen.findAllByText('AED 10.00');

    fireEvent(firstAmount, 'endReached');

    // Without a native layout, the list mounts only its first rows.
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(FlatList).props.data.at(-1).id).toBe(oldestPayment.id),
    );
  });

  it('opens a receipt offline', async () => {
    const user = await backend.signIn();
    const { receiptNumber } = await payDonation(user);
    await launchApp({ route: '/payments', user });
    await screen.findByText('AED 10.00');
    setOnline(false);

    await pressButton(/Donation to Ghaith Foundation/);

    expect(await screen.findByText(receiptNumber)).toBeVisible();
  });

  it('leads to Bills while it is empty', async () => {
    await launchApp({ route: '/payments', user: await backend.signIn() });

    await pressButton('View bills');

    expect(await screen.findByRole('heading', { name: 'Bills' })).toBeVisible();
  });
});

describe('Share PDF', () => {
  async function openReceipt() {
    const user = await backend.signIn();
    const payment = await payDonation(user);
    await launchApp({ route: `/payments/${payment.id}`, user });
    return payment;
  }

  it('shares a PDF of the receipt', async () => {
    const { receiptNumber } = await openReceipt();

    await pressButton('Share PDF');

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toContain(receiptNumber);
    expect(jest.mocked(shareAsync).mock.lastCall[0]).toMatch(/\.pdf$/);
  });

  it('stays enabled when the share sheet reports no result', async () => {
    await openReceipt();
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
    await pressButton('Share PDF');

    await pressButton('Share PDF');

    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  });

  it('says so when the device cannot share', async () => {
    await openReceipt();
    jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);

    await pressButton('Share PDF');

    expect(await screen.findByText(/^This device couldn't share the PDF/)).toBeVisible();
  });
});

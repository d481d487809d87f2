import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { payThroughApi } from '@/dev/backend/payments';
import { backend, launchApp, restartApp } from '../support/app';
import { listPayments } from '../support/bills';
import { failRequest, interceptRequests, sentRequests, setOnline } from '../support/network';
import { findPushToast, waitUntilRegistered } from '../support/push';
import {
  payByCard,
  pressButton,
  pressControl,
  signInOnScreen,
  signOutOnScreen,
} from '../support/user-actions';

// These tests pay a top-up, which takes no debt lock, so only the app can prevent a second charge.

const NOT_RECEIVED = /^Your payment has not reached us/;
const CONFIRMING = /^There is no need to pay again/;

async function pressTopUp() {
  await pressControl('radio', 'AED 100.00');
  await pressButton('Top up · AED 100.00');
}

async function openCardSheet() {
  const user = await backend.signIn();
  await backend.linkNewAccount(user, 'toll');
  await launchApp({ route: '/top-ups/toll', user });
  await pressTopUp();
  return user;
}

function findReceipt() {
  return screen.findByRole('heading', { name: 'Payment complete' });
}

/** Pays, and answers POST /payments with `respond`. Returns the body of that request. */
async function payWithResponse(respond) {
  let body;
  interceptRequests(async (request, sendRequest) => {
    if (request.method !== 'POST' || !request.url.endsWith('/payments')) {
      return sendRequest();
    }
    interceptRequests(null);
    body = await request.clone().json();
    return respond(sendRequest);
  });
  await payByCard();
  await waitFor(() => expect(body).toBeDefined());
  return body;
}

describe('when the gateway charges and its response is lost', () => {
  async function createPendingPayment() {
    const user = await openCardSheet();
    await backend.setFault('payments', 'drop_response');
    await payByCard();
    await screen.findByText(CONFIRMING);
    return user;
  }

  async function repeatAfterSignOut() {
    const user = await createPendingPayment();
    act(() => router.dismissTo('/'));
    await signOutOnScreen();
    await launchApp({ route: '/top-ups/toll', user: await backend.signIn(user.identifier) });
    await pressTopUp();
    await screen.findByText(CONFIRMING);
  }

  it('ends in one receipt after a restart', async () => {
    const user = await createPendingPayment();

    await restartApp();
    await screen.findByText(CONFIRMING);
    await backend.clearFaults();

    await findReceipt();
    expect(await listPayments(user)).toMatchObject([{ status: 'succeeded' }]);
  });

  it('shows that payment in place of a new one', async () => {
    await createPendingPayment();
    await pressButton('Go back');

    await pressTopUp();

    expect(await screen.findByText(/^This is your earlier payment/)).toBeVisible();
    await backend.clearFaults();
    await findReceipt();
  });

  it('shows that payment in place of a repeat after sign-out, and then the new balance', async () => {
    await repeatAfterSignOut();

    await backend.clearFaults();
    await findReceipt();
    await pressButton('Done');

    await waitFor(() => expect(screen.root).toHaveTextContent(/Current balanceAED 100.00/));
  });

  it('shows that payment before the account is deleted', async () => {
    await createPendingPayment();
    await pressButton('Go back');
    act(() => router.navigate('/account/delete'));
    await backend.clearFaults();

    await pressButton('View');

    expect(await findReceipt()).toBeVisible();
  });

  it('announces the result to a user who has left the Payment screen', async () => {
    await createPendingPayment();
    await waitUntilRegistered();
    await pressButton('Go back');

    await backend.clearFaults();

    expect(await findPushToast(/Payment complete/)).toBeVisible();
  });

  it('does not replace a screen that was opened above the Payment screen', async () => {
    await createPendingPayment();
    await waitUntilRegistered();
    act(() => router.navigate('/vehicles/new'));

    await backend.clearFaults();
    await findPushToast(/Payment complete/);

    expect(screen.getByRole('heading', { name: 'Add a vehicle' })).toBeVisible();
  });
});

describe('when the request is delayed on its way to the server', () => {
  async function delayRequest() {
    const user = await openCardSheet();
    const body = await payWithResponse(failRequest);
    await screen.findByText(NOT_RECEIVED);
    return { user, body, deliverRequest: () => backend.callApi(user, 'POST', '/payments', body) };
  }

  it('offers the typed card again under the same payment id', async () => {
    const { user, body } = await delayRequest();

    await pressButton(/^Pay AED/);

    await findReceipt();
    expect(await listPayments(user)).toMatchObject([{ id: body.id }]);
  });

  it('shows the receipt once the request arrives', async () => {
    const { deliverRequest } = await delayRequest();

    await deliverRequest();

    expect(await findReceipt()).toBeVisible();
  });

  it('does not pass its receipt off as that of a later, equal top-up', async () => {
    const { deliverRequest } = await delayRequest();
    await restartApp('/top-ups/toll');
    const { receiptNumber } = await deliverRequest();

    await pressTopUp();

    expect(await screen.findByText(/^This is your earlier payment/)).toBeVisible();
    expect(await screen.findByText(receiptNumber)).toBeVisible();
  });
});

it('says so when a request with other items took the payment id first', async () => {
  const user = await openCardSheet();
  const items = [{ kind: 'donation', refId: 'charity_a', amountFils: 1000 }];
  const { id } = await payWithResponse(failRequest);
  await screen.findByText(NOT_RECEIVED);

  await payWithResponse(async (sendRequest) => {
    await payThroughApi(backend, user, { id, items });
    return sendRequest();
  });

  expect(await screen.findByText(/^An earlier payment of yours reached us first/)).toBeVisible();
  expect(await screen.findByText('Donation to Ghaith Foundation')).toBeVisible();
});

it('does not replay a payment when the connection returns', async () => {
  await openCardSheet();
  interceptRequests(failRequest);
  await payByCard();
  await screen.findByText(/^We can't check this payment right now/);

  setOnline(true);

  await screen.findByText(NOT_RECEIVED);
  expect(sentRequests.filter((request) => request === 'POST /payments')).toHaveLength(1);
});

it.each([408, 502])(
  'ends in a receipt when a proxy answers %i after the charge',
  async (status) => {
    await openCardSheet();

    await payWithResponse(async (sendRequest) => {
      await sendRequest();
      return new Response('<html></html>', { status });
    });

    expect(await findReceipt()).toBeVisible();
  },
);

it('keeps the payment id when an overloaded server refuses the request', async () => {
  const user = await openCardSheet();
  const problem = JSON.stringify({ status: 503, code: 'service_unavailable' });
  const headers = { 'content-type': 'application/problem+json' };
  const { id } = await payWithResponse(() => new Response(problem, { status: 503, headers }));
  await screen.findByText(NOT_RECEIVED);

  await pressButton(/^Pay AED/);

  await findReceipt();
  expect(await listPayments(user)).toMatchObject([{ id }]);
});

it('shows the receipt after sign-in when the session ends during the payment', async () => {
  const user = await openCardSheet();
  await payWithResponse(async (sendRequest) => {
    await sendRequest();
    await backend.callApi(user, 'DELETE', '/auth/session');
    return failRequest();
  });

  await signInOnScreen(user.identifier);

  expect(await findReceipt()).toBeVisible();
});

it('ends in a clear failure when the gateway never received the charge', async () => {
  await openCardSheet();
  await backend.setFault('payments', 'unavailable');
  await payByCard();
  await screen.findByText(CONFIRMING);

  await backend.clearFaults();

  expect(await screen.findByText(/^The payment did not go through/)).toBeVisible();
});

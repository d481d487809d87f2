import { act } from '@testing-library/react-native';
import { emitNetworkState } from './native-mocks/netinfo';

type Interceptor = (request: Request, sendRequest: () => Promise<Response>) => Promise<Response>;

const realFetch = globalThis.fetch;
const hangingRequestRejections: (() => void)[] = [];
let interceptor: Interceptor | null = null;

/** The app's requests in the current test, as "GET /home". */
export const sentRequests: string[] = [];

// The app passes Request objects. The tests' own calls pass URLs, and always reach the backend.
globalThis.fetch = (input, init) => {
  const sendRequest = () => realFetch(input, init);
  if (!(input instanceof Request)) {
    return sendRequest();
  }
  sentRequests.push(`${input.method} ${new URL(input.url).pathname}`);
  return interceptor ? interceptor(input, sendRequest) : sendRequest();
};

export function interceptRequests(nextInterceptor: Interceptor | null) {
  interceptor = nextInterceptor;
}

export function failRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

/** Leaves the request unanswered until the test ends. */
export function hangRequest(): Promise<Response> {
  return new Promise((_resolve, reject) => hangingRequestRejections.push(reject));
}

export function setOnline(isOnline: boolean) {
  interceptRequests(isOnline ? null : failRequest);
  act(() => emitNetworkState({ isConnected: isOnline, isInternetReachable: isOnline }));
}

beforeEach(() => {
  interceptRequests(null);
  sentRequests.length = 0;
});

afterEach(() => hangingRequestRejections.splice(0).forEach((reject) => reject()));

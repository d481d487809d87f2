import { REQUEST_TIMEOUT_MS } from '@/constants/config';
import { ApiError } from '../api-error';

/**
 * React Native's `fetch` settles in a `setTimeout`, and Android runs no timer in a background task
 * before Expo SDK 55. XMLHttpRequest's events and timeout are native. For text bodies only.
 */
export async function fetchWithoutTimers(request: Request): Promise<Response> {
  const body = await request.text();
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.timeout = REQUEST_TIMEOUT_MS;
    xhr.ontimeout = () => reject(new ApiError('timeout'));
    xhr.onerror = () => reject(new ApiError('network_error'));
    xhr.onload = () => {
      const headers = { 'content-type': xhr.getResponseHeader('content-type') ?? '' };
      resolve(new Response(xhr.responseText, { status: xhr.status, headers }));
    };
    xhr.send(body);
  });
}

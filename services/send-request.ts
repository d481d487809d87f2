import { REQUEST_TIMEOUT_MS } from '@/constants/config';
import { ApiError } from './api-error';

/** React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`. */
export async function sendRequest(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_error');
  } finally {
    clearTimeout(timer);
  }
}

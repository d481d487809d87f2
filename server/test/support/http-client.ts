import { request } from 'undici';

/** Calls an API that listens on `baseUrl`, over keep-alive connections. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(method: 'GET' | 'POST', path: string, payload?: object) {
    const response = await request(baseUrl + path, {
      method,
      headers: { authorization: token && `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(payload),
    });
    const body = JSON.parse(await response.body.text());
    return { status: response.statusCode, headers: response.headers, body };
  }
  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, payload: object) => sendRequest('POST', path, payload),
  };
}

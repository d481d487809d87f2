import { decodeBase64, encodeBase64 } from '@/utils/base64';
import { getResponseBody, type ApiClient } from './api-client';

/** Returns the photo's id, which is the same for every upload of one image. */
export async function uploadPhoto(client: ApiClient, photoBase64: string): Promise<string> {
  const { id } = await getResponseBody(
    client.POST('/photos', {
      headers: { 'content-type': 'image/jpeg' },
      body: decodeBase64(photoBase64),
      bodySerializer: (bytes) => bytes,
    }),
  );
  return id;
}

/** Returns the JPEG as base64. */
export async function downloadPhoto(
  client: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<string> {
  const buffer = await getResponseBody(
    client.GET('/photos/{id}', { params: { path: { id } }, parseAs: 'arrayBuffer', signal }),
  );
  return encodeBase64(new Uint8Array(buffer));
}

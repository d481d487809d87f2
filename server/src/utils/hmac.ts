import { createHmac } from 'node:crypto';

/** The first of `parts` names the use, so that equal values hash differently across uses. */
export function computeHmac(secret: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
}

import { SECOND_MS } from '@/constants/time';
import type { PushService } from '@/services/push/push-service';

const DELAY_AFTER_FOLLOW_MS = 3 * SECOND_MS;

/**
 * Emits a "delayed" message a few seconds after each follow. The simulator makes the delay, so the
 * board agrees with the message, and every other push still arrives through `realService`.
 */
export function createFakePushService(realService: PushService, apiUrl: string): PushService {
  async function delayFlight(flightNumber: string): Promise<void> {
    await fetch(`${apiUrl}/dev/flights/${flightNumber}/delay`, { method: 'POST' });
    await realService.fetchMessages();
  }

  return {
    ...realService,
    async follow(flightNumber) {
      await realService.follow(flightNumber);
      setTimeout(() => void delayFlight(flightNumber).catch(console.warn), DELAY_AFTER_FOLLOW_MS);
    },
  };
}

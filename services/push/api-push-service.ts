import { AppState } from 'react-native';
import { preferencesStore } from '@/stores/preferences-store';
import { pushStore } from '@/stores/push-store';
import { sessionStore } from '@/stores/session-store';
import { serializeCalls } from '@/utils/serialize-calls';
import { getResponseBody, type ApiClient } from '../api-client';
import { fetchWithoutTimers } from './fetch-without-timers';
import type { PushMessage, PushMessageHandler, PushService } from './push-service';
import { getPushToken } from './push-token';
import { showSystemNotification } from './system-notification';

/** Returns each queued message once, even across a lost response or a restart. */
async function pollQueue(client: ApiClient): Promise<PushMessage[]> {
  const { session } = sessionStore.getState();
  const { items: messages } = await getResponseBody(
    client.POST('/push/{token}/poll', {
      params: { path: { token: getPushToken() } },
      body: { acknowledgedIds: pushStore.getState().receivedIds },
      fetch: fetchWithoutTimers,
    }),
  );
  // The response can hold personal messages of a session that has ended since.
  if (sessionStore.getState().session !== session) {
    return [];
  }
  await pushStore.setState({ receivedIds: messages.map(({ id }) => id) });
  return messages;
}

/** The production PushService, whose transport is the app's own API. */
export function createApiPushService(client: ApiClient): PushService {
  const handlers = new Set<PushMessageHandler>();
  let lastRegistrationKey: string | null = null;

  const register = serializeCalls(async (token: string) => {
    const { language } = preferencesStore.getState();
    const registrationKey = [token, language, sessionStore.getState().session?.token].join();
    if (registrationKey !== lastRegistrationKey) {
      await client.PUT('/push/{token}', { params: { path: { token } }, body: { language } });
      lastRegistrationKey = registrationKey;
    }
  });

  async function deliverMessage(message: PushMessage): Promise<void> {
    if (handlers.size === 0 || AppState.currentState === 'background') {
      await showSystemNotification(message);
    } else {
      handlers.forEach((handler) => handler(message));
    }
  }

  return {
    register,

    async follow(flightNumber) {
      const token = getPushToken();
      await register(token);
      await client.PUT('/push/{token}/flights/{flightNumber}', {
        params: { path: { token, flightNumber } },
      });
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    fetchMessages: serializeCalls(async () => {
      for (const message of await pollQueue(client)) {
        await deliverMessage(message);
      }
    }),
  };
}

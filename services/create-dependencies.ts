import type { QueryClient } from '@tanstack/react-query';
import createQueryApi, { type OpenapiQueryClient } from 'openapi-react-query';
import type { ComponentType } from 'react';
import type { TokenStorage } from '@/storage/token-storage';
import type { paths } from '@/types/api.generated';
import type { MapProps } from '@/types/map';
import { createApiClient, type ApiClient } from './api-client';
import { OfflineCache } from './offline-cache';
import type { PushService } from './push/push-service';
import { createQueryClient } from './query-client';
import { createSessionService, type SessionService } from './session-service';

/** What differs between the production entry, the dev entry and the tests. */
interface EntryOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  MapComponent: ComponentType<MapProps>;
  createPushService: (client: ApiClient) => PushService;
}

export interface Dependencies {
  /** For writes. */
  client: ApiClient;
  /** For reads: `useQuery(api.queryOptions(...))`. */
  api: Pick<OpenapiQueryClient<paths>, 'queryOptions'>;
  queryClient: QueryClient;
  offlineCache: OfflineCache;
  sessionService: SessionService;
  pushService: PushService;
  MapComponent: ComponentType<MapProps>;
}

export function createDependencies({
  apiUrl,
  tokenStorage,
  MapComponent,
  createPushService,
}: EntryOptions): Dependencies {
  const queryClient = createQueryClient();
  const offlineCache = new OfflineCache(queryClient);
  const sessionService = createSessionService(tokenStorage, offlineCache);
  const client = createApiClient(apiUrl, () => sessionService.expireSession());
  const api = createQueryApi(client);
  const pushService = createPushService(client);
  return { client, api, queryClient, offlineCache, sessionService, pushService, MapComponent };
}

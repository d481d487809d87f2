import type { QueryFilters } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import type { PushMessage } from '@/services/push/push-service';
import { PERSONAL_QUERY_FILTER } from '@/services/query-client';
import { checkoutStore } from '@/stores/checkout-store';
import { showToast } from '@/stores/toast-store';
import { getRecordRoute } from '@/utils/record-route';

const AFFECTED_QUERY_FILTERS: QueryFilters[] = [
  PERSONAL_QUERY_FILTER,
  { queryKey: ['get', '/flights'] },
  { queryKey: ['get', '/accidents'] },
];

function showPushToast(message: PushMessage): void {
  // A late "Payment failed" must not follow a successful retry, which has another payment id.
  if (message.kind === 'payment' && message.recordId !== checkoutStore.getState().paymentId) {
    return;
  }
  const text = [message.title, message.body].filter(Boolean).join('\n');
  showToast(text, 'info', () => router.navigate(getRecordRoute(message)));
}

/** Shows each push that arrives while the app is open, and refreshes what it may have changed. */
export function usePushToasts(): void {
  const { pushService, queryClient } = useDependencies();
  useEffect(
    () =>
      pushService.onMessage((message) => {
        showPushToast(message);
        for (const filter of AFFECTED_QUERY_FILTERS) {
          void queryClient.invalidateQueries(filter);
        }
      }),
    [pushService, queryClient],
  );
}

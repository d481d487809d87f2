import { router } from 'expo-router';
import type { Provider } from '@/types/api';

/** A screen opened by a deep link has nothing beneath it, so it goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** The form returns to the calling screen once the account is linked. */
export function openLinkAccountForm(provider?: Provider): void {
  router.navigate({ pathname: '/linked-accounts/new', params: { provider } });
}

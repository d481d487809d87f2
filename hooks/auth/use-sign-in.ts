import { modelName } from 'expo-device';
import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import { preferencesStore } from '@/stores/preferences-store';
import type { Schema } from '@/types/api';
import { useLocale } from '../use-locale';

interface SignInRequests {
  requestCode: (identifier: string) => Promise<Schema<'IssuedCode'>>;
  verifyCode: (verification: Pick<Schema<'SignInRequest'>, 'requestId' | 'code'>) => Promise<void>;
}

export function useSignIn(): SignInRequests {
  const { client, sessionService } = useDependencies();
  const { language } = useLocale();

  return {
    requestCode: (identifier) =>
      getResponseBody(client.POST('/auth/code', { body: { identifier, language } })),

    async verifyCode(verification) {
      const body = { ...verification, deviceName: modelName ?? undefined };
      const { token, user } = await getResponseBody(client.POST('/auth/verify', { body }));
      await sessionService.startSession({ token, userId: user.id });
      preferencesStore.setState({ hasCompletedOnboarding: true });
    },
  };
}

import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import type { Schema } from '@/types/api';
import { useHome } from '../home/use-home';
import { useLocale } from '../use-locale';

interface IdentityRequests {
  requestCode: (nationalId: string) => Promise<Schema<'IssuedIdentityCode'>>;
  verifyCode: (verification: Schema<'CodeVerification'>) => Promise<void>;
}

export function useIdentityVerification(): IdentityRequests {
  const { client } = useDependencies();
  const { language } = useLocale();
  const { refetch: refetchHome } = useHome();

  return {
    requestCode: (nationalId) =>
      getResponseBody(client.POST('/me/identity/code', { body: { nationalId, language } })),

    async verifyCode(body) {
      await client.POST('/me/identity/verify', { body });
      // The calling screen reads the user from Home, and would otherwise still show its prompt.
      await refetchHome();
    },
  };
}

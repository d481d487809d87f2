import { useDependencies } from '@/context/dependencies';
import { getResponseBody } from '@/services/api-client';
import type { Schema } from '@/types/api';
import { useLocale } from '../use-locale';

interface ContactChangeRequests {
  requestCode: (identifier: string) => Promise<Schema<'IssuedCode'>>;
  verifyCode: (verification: Schema<'CodeVerification'>) => Promise<Schema<'User'>>;
}

export function useContactChange(): ContactChangeRequests {
  const { client } = useDependencies();
  const { language } = useLocale();
  return {
    requestCode: (identifier) =>
      getResponseBody(client.POST('/me/contact/code', { body: { identifier, language } })),
    verifyCode: (body) => getResponseBody(client.POST('/me/contact/verify', { body })),
  };
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import { AvatarCard } from './AvatarCard';

export function GuestCard(): ReactElement {
  const { t } = useLocale();
  return (
    <AvatarCard title={t('profile.guestTitle')} subtitle={t('profile.guestMessage')}>
      <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />
    </AvatarCard>
  );
}

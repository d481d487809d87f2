import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { EmergencyDialGrid } from '@/components/emergency/EmergencyDialGrid';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';

interface BlockingScreenProps extends ComponentProps<typeof StateMessage> {
  footer: ReactNode;
}

/** Replaces the whole app with a message, and keeps the emergency numbers reachable. */
export function BlockingScreen({ footer, ...messageProps }: BlockingScreenProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen footer={footer}>
      <StateMessage {...messageProps} />
      <SectionTitle title={t('emergency.title')} />
      <EmergencyDialGrid />
    </Screen>
  );
}

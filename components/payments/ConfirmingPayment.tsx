import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

export function ConfirmingPayment({
  isConnectionLost,
}: {
  isConnectionLost: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const title = t('payments.statusTitles.pending');
  useAnnouncement(title);

  return (
    <>
      <Card className="items-center gap-3 p-6">
        <ActivityIndicator aria-hidden size="large" color={colors.link} />
        <Typography variant="section" className="text-center">
          {title}
        </Typography>
        <Typography color="textMuted" className="text-center">
          {t('payments.confirmingMessage')}
        </Typography>
      </Card>
      {isConnectionLost && (
        <Notice tone="warning" icon="wifi-off" message={t('payments.connectionLost')} />
      )}
    </>
  );
}

import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsSignedIn } from '@/hooks/auth/use-is-signed-in';
import { usePayAll } from '@/hooks/home/use-pay-all';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { openLinkAccountForm } from '@/services/navigation';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center gap-3 border-t border-border pt-3';

function SummaryRow({
  button,
  children,
}: PropsWithChildren<{ button: ButtonProps }>): ReactElement {
  const { tw } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={tw(ROW_CLASS_NAME, 'justify-between')}>
      {children}
      <View style={tw(isNarrow && 'w-full')}>
        <Button {...button} />
      </View>
    </View>
  );
}

function Invitation({ message, button }: { message: string; button: ButtonProps }): ReactElement {
  return (
    <SummaryRow button={button}>
      <Typography color="textMuted" className="min-w-36 flex-1">
        {message}
      </Typography>
    </SummaryRow>
  );
}

export function TotalDue({ home }: { home: Schema<'Home'> | undefined }): ReactElement {
  const { tw } = useTheme();
  const { t, formatAmount } = useLocale();
  const isSignedIn = useIsSignedIn();
  const isNarrow = useIsNarrowLayout();
  const payAllAction = usePayAll();

  if (!isSignedIn) {
    const button: ButtonProps = {
      label: t('auth.signIn'),
      onPress: () => router.navigate('/sign-in'),
    };
    return <Invitation message={t('home.signInInvitation')} button={button} />;
  }
  if (!home) {
    return (
      <View
        accessible
        aria-label={t('common.loading')}
        style={tw('h-16 rounded-control bg-surfaceSunken')}
      />
    );
  }
  if (home.totalDueFils === 0 && home.linkedAccountCount === 0) {
    const button: ButtonProps = { label: t('linkedAccounts.link'), onPress: openLinkAccountForm };
    return <Invitation message={t('home.linkInvitation')} button={button} />;
  }
  if (home.totalDueFils === 0) {
    return (
      <View style={tw(ROW_CLASS_NAME)}>
        <Icon name="task-alt" color="success" />
        <Typography weight="semibold" color="success" className="flex-1">
          {t('home.nothingDue')}
        </Typography>
      </View>
    );
  }
  const button: ButtonProps = {
    label: t('home.payAll'),
    onPress: payAllAction.start,
    isPending: payAllAction.isPending,
    isDisabled: payAllAction.isOffline,
  };
  return (
    <SummaryRow button={button}>
      <View accessible style={tw('shrink')}>
        <Typography variant="caption" color="textMuted">
          {joinDetails(
            t('home.totalDue'),
            home.dueBillCount > 0 && t('home.billCount', { count: home.dueBillCount }),
            home.dueFineCount > 0 && t('home.fineCount', { count: home.dueFineCount }),
          )}
        </Typography>
        <Typography variant={isNarrow ? 'title' : 'amount'}>
          {formatAmount(home.totalDueFils)}
        </Typography>
      </View>
    </SummaryRow>
  );
}

import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Typography } from '@/components/ui/Typography';
import { SECOND_MS } from '@/constants/time';
import type { Action } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { useNowMs } from '@/hooks/use-now';
import { formatCountdown } from '@/utils/format-number';

/** Counted from the first render instead of from `resendAt`, since the phone's clock can be wrong. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ action }: { action: Action }): ReactElement {
  const { t } = useLocale();
  const nowMs = useNowMs(SECOND_MS);
  const [resendAtMs] = useState(nowMs + RESEND_DELAY_MS);

  if (nowMs < resendAtMs) {
    return (
      <Typography color="textMuted" className="py-2.75 text-center">
        {t('auth.resendCountdown', { countdown: formatCountdown(resendAtMs - nowMs) })}
      </Typography>
    );
  }
  return <ActionButton variant="link" label={t('auth.resendCode')} action={action} />;
}

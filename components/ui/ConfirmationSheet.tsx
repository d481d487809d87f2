import type { ReactElement } from 'react';
import type { Action } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { ActionButton } from './ActionButton';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Typography } from './Typography';

interface ConfirmationSheetProps extends SheetProps {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  action: Action;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  action,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useLocale();
  return (
    <Sheet {...sheetProps}>
      <Typography color="textMuted">{message}</Typography>
      <ActionButton variant="danger" label={confirmLabel} action={action} />
      <Button variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

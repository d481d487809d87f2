import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/use-locale';
import { TextField, type TextFieldProps } from './TextField';
import { Typography } from './Typography';

export function AmountField(props: TextFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <TextField
      isLeftToRight
      keyboardType="decimal-pad"
      leading={<Typography color="textMuted">{t('common.currency')}</Typography>}
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/use-locale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useLocale();
  const clearButton = (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color="textMuted" />}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

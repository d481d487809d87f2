import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SelectField } from '@/components/ui/SelectField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { EMIRATES } from '@/constants/emirates';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { MAX_PLATE_TEXT_LENGTH } from '@/utils/plates';

interface PlateFieldProps extends Omit<TextFieldProps, 'label'> {
  emirate: Schema<'Emirate'>;
  onEmirateChange: (emirate: Schema<'Emirate'>) => void;
}

export function PlateField({
  emirate,
  onEmirateChange,
  ...fieldProps
}: PlateFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const isSideBySide = !useIsNarrowLayout();
  return (
    <View style={tw('gap-3', isSideBySide && 'flex-row')}>
      <View style={tw(isSideBySide && 'flex-1')}>
        <SelectField
          label={t('vehicles.emirate')}
          options={EMIRATES.map((value) => ({ value, label: t(`vehicles.emirates.${value}`) }))}
          value={emirate}
          onChange={onEmirateChange}
        />
      </View>
      <View style={tw(isSideBySide && 'flex-1')}>
        <TextField
          isLeftToRight
          label={t('vehicles.plate')}
          hint={t('vehicles.plateHint')}
          autoCapitalize="characters"
          autoComplete="off"
          maxLength={MAX_PLATE_TEXT_LENGTH}
          {...fieldProps}
        />
      </View>
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { Typography } from './Typography';

export interface FieldFrameProps {
  label: string;
  /** For a search field, whose icon and placeholder already name it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label and message around a control that draws no border, such as chips or a map. */
export function FieldGroup({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  const { tw } = useTheme();
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={tw('gap-1')}>
      {!isLabelHidden && (
        <Typography variant="caption" weight="semibold">
          {label}
        </Typography>
      )}
      {children}
      {message ? (
        <Typography variant="caption" color={error ? 'danger' : 'textMuted'}>
          {message}
        </Typography>
      ) : null}
    </View>
  );
}

/** The label, border and message that every kind of field shares. */
export function FieldFrame({
  isFocused,
  children,
  ...groupProps
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>): ReactElement {
  const { tw } = useTheme();
  const { error } = groupProps;
  return (
    <FieldGroup {...groupProps}>
      <View
        style={tw(
          'min-h-12 flex-row items-center gap-2 rounded-control bg-surface',
          isFocused || error ? 'border-2 border-link px-2.75' : 'border border-inputBorder px-3',
          error && 'border-danger',
        )}
      >
        {children}
      </View>
    </FieldGroup>
  );
}

import type { ComponentType, ReactElement } from 'react';
import {
  Controller,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  TextFieldProps & {
    /** A specialized field to render, such as AmountField. */
    component?: ComponentType<TextFieldProps>;
    /** Rewrites the text on each keystroke. */
    formatText?: (text: string) => string;
  };

/** Binds a text field to react-hook-form. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  component: Field = TextField,
  formatText,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <Field
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(typedText) => {
            const text = formatText ? formatText(typedText) : typedText;
            if (text !== field.value) {
              field.onChange(text);
              onChangeText?.(text);
            }
          }}
        />
      )}
    />
  );
}

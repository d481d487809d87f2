import { useState } from 'react';
import type { ParsedNumber } from '@/utils/parse-number';
import { useLocale } from '../use-locale';

interface CalculatorFieldOptions {
  label: string;
  parseText: (text: string) => ParsedNumber;
  /** The error appears only once the form has been submitted. */
  isSubmitted: boolean;
  initialText?: string;
}

interface CalculatorField {
  /** Null while the text is invalid, and until the form has been submitted. */
  value: number | null;
  fieldProps: {
    label: string;
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  };
}

export function useCalculatorField({
  label,
  parseText,
  isSubmitted,
  initialText = '',
}: CalculatorFieldOptions): CalculatorField {
  const { t } = useLocale();
  const [text, setText] = useState(initialText);
  const fieldProps = { label, value: text, onChangeText: setText };
  if (!isSubmitted) {
    return { value: null, fieldProps };
  }

  const { value, error: errorCode } = parseText(text);
  const error = errorCode
    ? t('calculators.fieldError', { label, reason: t(`numbers.${errorCode}`) })
    : undefined;
  return { value, fieldProps: { ...fieldProps, error } };
}

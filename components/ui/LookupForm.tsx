import type { ReactElement, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useLocale } from '@/hooks/use-locale';
import { MAX_LOOKUP_NUMBER_LENGTH, type Lookup } from '@/hooks/use-lookup';
import { getErrorCode } from '@/services/api-error';
import { LookupButton } from './LookupButton';
import { QueryView } from './QueryView';
import { StateMessage } from './StateMessage';
import { TextField } from './TextField';

interface LookupFormProps<Result> extends Pick<TextInputProps, 'keyboardType'> {
  lookup: Lookup<Result>;
  label: string;
  /** Describes the expected format, without a final full stop. */
  formatHint: string;
  submitLabel: string;
  /** Shown in place of the result until a number is submitted. */
  idleContent?: ReactNode;
  children: (result: Result) => ReactNode;
}

/** Finds a record by its number, and shows it below the field. */
export function LookupForm<Result extends object>({
  lookup,
  label,
  formatHint,
  submitLabel,
  keyboardType,
  idleContent,
  children: renderResult,
}: LookupFormProps<Result>): ReactElement {
  const { t } = useLocale();
  const { text, fieldError, query, changeText, submitNumber } = lookup;

  function renderOutcome(): ReactNode {
    if (!query) {
      return idleContent;
    }
    if (getErrorCode(query.error) === 'not_found') {
      return (
        <StateMessage
          icon="search-off"
          title={t('lookup.notFoundTitle')}
          message={t('lookup.notFoundMessage', { formatHint })}
        />
      );
    }
    return <QueryView query={query}>{renderResult}</QueryView>;
  }

  return (
    <>
      <TextField
        isLeftToRight
        label={label}
        hint={formatHint}
        error={fieldError}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitNumber(text)}
        keyboardType={keyboardType}
        returnKeyType="search"
        autoCapitalize="characters"
        autoComplete="off"
        maxLength={MAX_LOOKUP_NUMBER_LENGTH}
      />
      <LookupButton
        lookup={lookup}
        label={submitLabel}
        variant={query?.data ? 'secondary' : 'primary'}
      />
      {renderOutcome()}
    </>
  );
}

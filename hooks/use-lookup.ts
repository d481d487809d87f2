import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { getResponseBody } from '@/services/api-client';
import { ApiError, getErrorMessage } from '@/services/api-error';
import { TRANSIENT_QUERY } from '@/services/query-client';
import { normalizeCharacters } from '@/utils/characters';
import { useIsOnline } from './use-is-online';
import { useLocale } from './use-locale';

export const MAX_LOOKUP_NUMBER_LENGTH = 64;

interface LookupOptions<Result> {
  /** Distinguishes this look-up's query keys from those of the others. */
  name: string;
  /** A route parameter. When it is a string, it is looked up at once. */
  initialNumber?: string | string[];
  /** The API answers 404 for an unknown number, and 422 for a malformed one. */
  fetchResult: (number: string, signal: AbortSignal) => Promise<{ data?: Result }>;
}

/** The state of a `LookupForm`. */
export interface Lookup<Result> {
  text: string;
  fieldError: string | undefined;
  /** Null until a well-formed number is submitted, and again once the text changes. */
  query: UseQueryResult<Result> | null;
  changeText: (text: string) => void;
  submitNumber: (text: string) => void;
}

export function useLookup<Result>({
  name,
  initialNumber,
  fetchResult,
}: LookupOptions<Result>): Lookup<Result> {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [{ text, isSubmitted }, setInput] = useState({ text: '', isSubmitted: false });
  const number = normalizeCharacters(text);
  const submittedNumber = isSubmitted ? number : '';

  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['lookup', name, submittedNumber],
    queryFn: ({ signal }) => getResponseBody(fetchResult(submittedNumber, signal)),
    enabled: submittedNumber !== '',
  });

  useEffect(() => {
    if (typeof initialNumber === 'string' && initialNumber !== '') {
      setInput({ text: initialNumber.slice(0, MAX_LOOKUP_NUMBER_LENGTH), isSubmitted: true });
    }
  }, [initialNumber]);

  function getFieldError(): string | undefined {
    if (isSubmitted && number === '') {
      return t('lookup.required');
    }
    const isMalformed = query.error instanceof ApiError && query.error.problem.status === 422;
    return isMalformed ? getErrorMessage(query.error, t) : undefined;
  }

  function submitNumber(nextText: string): void {
    // The keyboard's return key also submits, and it is not disabled offline.
    if (!isOnline) {
      return;
    }
    Keyboard.dismiss();
    setInput({ text: nextText, isSubmitted: true });
    if (nextText === text && submittedNumber !== '') {
      void query.refetch();
    }
  }

  const fieldError = getFieldError();
  return {
    text,
    fieldError,
    query: isSubmitted && !fieldError ? query : null,
    changeText: (nextText) => setInput({ text: nextText, isSubmitted: false }),
    submitNumber,
  };
}

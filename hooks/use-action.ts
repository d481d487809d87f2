import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef } from 'react';
import { getErrorMessage } from '@/services/api-error';
import { listUnavailableAgencies, PERSONAL_QUERY_FILTER } from '@/services/query-client';
import { reportOutages } from '@/stores/outage-store';
import { useIsOnline } from './use-is-online';
import { useLocale } from './use-locale';

export interface ActionOptions<Input, Result> {
  run: (input: Input) => Promise<Result>;
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: unknown) => void;
}

/** A request that the user starts. `ActionButton` renders its states. */
export interface Action<Input = void> {
  start: (input: Input) => void;
  isPending: boolean;
  isOffline: boolean;
  errorMessage: string | null;
}

/**
 * Ignores `start` while a run is pending, and refreshes the user's queries after each run.
 * `onSuccess` and `onError` are skipped once the component has unmounted, so they may navigate.
 */
export function useAction<Input = void, Result = unknown>({
  run,
  onSuccess,
  onError,
}: ActionOptions<Input, Result>): Action<Input> & { error: unknown } {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const actionId = useId();
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => run(input),
    onSettled: (_result, runError) => {
      isRunningRef.current = false;
      reportOutages(actionId, listUnavailableAgencies(runError));
      void queryClient.invalidateQueries(PERSONAL_QUERY_FILTER);
    },
  });

  function startAction(input: Input): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(input, { onSuccess: (result) => onSuccess?.(result, input), onError });
    }
  }

  return {
    start: startAction,
    isPending,
    isOffline: !isOnline,
    error,
    errorMessage: error ? getErrorMessage(error, t) : null,
  };
}

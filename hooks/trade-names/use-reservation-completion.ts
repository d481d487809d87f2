import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTradeNameReservations } from './use-trade-name-reservations';

/** Closes the form when the user returns to it from the receipt of `quoteId`. */
export function useReservationCompletion(quoteId: string | null): void {
  const isFocused = useIsFocused();
  const isReserved = useTradeNameReservations().data?.items.some(({ id }) => id === quoteId);

  useEffect(() => {
    if (isFocused && isReserved) {
      router.dismissTo('/trade-names');
    }
  }, [isFocused, isReserved]);
}

import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@/constants/time';
import { getCityDate } from '@/utils/city-date';

/** Calls `readValue` every `intervalMs` and on return to the foreground. */
function useClockValue<Value>(readValue: () => Value, intervalMs: number): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const updateValue = (): void => setValue(readValue());
    const timer = setInterval(updateValue, intervalMs);
    const unsubscribe = focusManager.subscribe(updateValue);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [readValue, intervalMs]);
  return value;
}

function getNowMs(): number {
  return Date.now();
}

function getToday(): string {
  return getCityDate(Date.now());
}

export function useNowMs(intervalMs: number): number {
  return useClockValue(getNowMs, intervalMs);
}

/** The city's date. It causes a render only when that date changes. */
export function useToday(): string {
  return useClockValue(getToday, MINUTE_MS);
}

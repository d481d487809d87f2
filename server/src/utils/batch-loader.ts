import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that loads one key. The keys requested in one turn of the event loop share
 * one call of `loadValues`. Nothing is cached: that call always starts after its keys' requests.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const queuedKeys: Key[] = [];
  let nextValues: Promise<Map<Key, Value>>;

  return async (key) => {
    if (queuedKeys.length === 0) {
      nextValues = setImmediate().then(() => loadValues(queuedKeys.splice(0)));
    }
    queuedKeys.push(key);
    return (await nextValues).get(key);
  };
}

/** Returns a version of `run` whose calls each start after the previous one has settled. */
export function serializeCalls<Arguments extends unknown[]>(
  run: (...callArguments: Arguments) => Promise<void>,
): (...callArguments: Arguments) => Promise<void> {
  let lastCall = Promise.resolve();
  return (...callArguments) => {
    const startCall = (): Promise<void> => run(...callArguments);
    lastCall = lastCall.then(startCall, startCall);
    return lastCall;
  };
}

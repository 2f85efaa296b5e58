/** Runs asynchronous steps one after another. A step that fails does not stop the next. */
export function inTurn(onError: (error: unknown) => void) {
  let last = Promise.resolve();
  return (step: () => Promise<void>): void => {
    last = last.then(step).catch(onError);
  };
}

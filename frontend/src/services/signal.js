/** A list of listeners. `subscribe` returns the function that unsubscribes. */
export function createSignal() {
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    subscribe,
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    /** Resolves when it next emits. */
    next: () =>
      new Promise((resolve) => {
        const stop = subscribe(() => resolve(stop()));
      }),
  };
}

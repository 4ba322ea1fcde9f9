export interface BufferedEmitter<Value> {
  emitValue(value: Value): void;
  addListener(listener: (value: Value) => void): () => void;
}

/**
 * Holds values while there is no listener, then delivers each once. A tap or a share that launches
 * the app arrives before any screen has subscribed.
 */
export function createBufferedEmitter<Value>(): BufferedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    emitValue(value) {
      if (listeners.size === 0) {
        bufferedValues.push(value);
      }
      [...listeners].forEach((listener) => listener(value));
    },
    addListener(listener) {
      listeners.add(listener);
      bufferedValues.splice(0).forEach((value) => listener(value));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export type Unsubscribe = () => void;

/** A value in the shape that `useSyncExternalStore` reads. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface ObservableStore<Value> extends ObservableValue<Value> {
  setValue: (value: Value) => void;
}

export function createObservableStore<Value>(initialValue: Value): ObservableStore<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

import type { ObservableValue, Unsubscribe } from '../../../src/services/observableStore';
import { DEFAULT_DEVICE_STATE, type DeviceEvents, type DeviceState } from './deviceState';

type ListKey = {
  [Key in keyof DeviceState]: DeviceState[Key] extends unknown[] ? Key : never;
}[keyof DeviceState];

/** The state of one fake device. The fakes read and write it; tests and the control page drive it. */
export class DeviceStore {
  private state: DeviceState;
  private readonly listeners = new Set<() => void>();

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = { ...DEFAULT_DEVICE_STATE, ...initialState };
  }

  getState(): DeviceState {
    return this.state;
  }

  update(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    [...this.listeners].forEach((listener) => listener());
  }

  append<Key extends ListKey>(key: Key, item: DeviceState[Key][number]): void {
    this.update({ [key]: [...this.state[key], item] });
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Like a native event source, the result notifies only when the selected value changes. */
  observe<Value>(select: (state: DeviceState) => Value): ObservableValue<Value> {
    const getValue = (): Value => select(this.state);
    return {
      getValue,
      subscribe: (onChange) => {
        let previousValue = getValue();
        return this.subscribe(() => {
          if (getValue() === previousValue) return;
          previousValue = getValue();
          onChange();
        });
      },
    };
  }

  /** Delivers the waiting event under `key`, if any, and each later one. */
  consumeEvents<Key extends keyof DeviceEvents>(
    key: Key,
    onEvent: (event: NonNullable<DeviceState[Key]>) => void,
  ): Unsubscribe {
    const deliverEvent = (): void => {
      const event = this.state[key];
      if (event === null) return;
      this.update({ [key]: null });
      onEvent(event);
    };
    deliverEvent();
    return this.subscribe(deliverEvent);
  }
}

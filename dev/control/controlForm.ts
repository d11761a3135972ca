import type { DevOrigins } from '../devOrigins';
import type { DeviceState } from '../fakes/device/deviceState';
import type { SimulatorControl } from '../simulator/controlClient';

export interface ControlContext {
  simulator: SimulatorControl;
  origins: DevOrigins;
  /** Returns the Spark address of the selected wallet, and throws if there is none. */
  getWallet: () => string;
  updateDevice: (changes: Partial<DeviceState>) => Promise<void>;
}

export interface Field {
  label: string;
  /** Labels by value. With it the field is a select, and without it a text input. */
  options?: Record<string, string>;
  defaultValue?: string;
  /** Says what an empty value means. A field without it is required. */
  placeholder?: string;
  format?: { pattern: string; description: string };
}

/** The submitted text of each field. That of a select is one of its options. */
type Values<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends { options: infer Options }
    ? keyof Options & string
    : string;
};

export interface ControlForm<Fields = Record<string, Field>> {
  title: string;
  submitLabel: string;
  fields: Fields;
  /** Resolves with the text to show under the form, if there is more to say than "Done". */
  submit(values: Values<Fields>, context: ControlContext): Promise<string | void>;
}

/** Infers the type of the values that `submit` receives from `fields`. */
export function defineForm<Fields extends Record<string, Field>>(
  form: ControlForm<Fields>,
): ControlForm {
  return form;
}

export const INTEGER = { pattern: '\\d+', description: 'Digits only' };
export const DOLLARS = { pattern: '\\d+(\\.\\d{1,2})?', description: 'An amount such as 12.50' };

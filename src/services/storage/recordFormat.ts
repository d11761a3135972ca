const FORMAT_VERSION = 1;

export interface RecordDefinition<Value> {
  name: string;
  /** Validates stored JSON, in which a bigint is a decimal string. Throws if it is invalid. */
  parse: (data: unknown) => Value;
}

export type StoredRecord<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' } | { status: 'damaged' };

export function encodeRecord(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value }, (_key, field: unknown) =>
    typeof field === 'bigint' ? field.toString() : field,
  );
}

export function hasSameEncoding(first: unknown, second: unknown): boolean {
  return encodeRecord(first) === encodeRecord(second);
}

export function decodeRecord<Value>(
  text: string | null,
  parse: RecordDefinition<Value>['parse'],
): StoredRecord<Value> {
  if (text === null) return { status: 'missing' };
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    return version === FORMAT_VERSION
      ? { status: 'valid', value: parse(data) }
      : { status: 'damaged' };
  } catch {
    return { status: 'damaged' };
  }
}

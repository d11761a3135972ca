import type { Result } from '../src/domain/result';

export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`Expected a value, got error=${JSON.stringify(result.error)}`);
  return result.value;
}

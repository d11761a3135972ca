/** The outcome of parsing or validating input, which is expected to fail and so never throws. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

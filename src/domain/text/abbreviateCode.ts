const PREFIX_LENGTH = 12;
const SUFFIX_LENGTH = 8;

/** Shortens an invoice or a Spark address to the ends that people compare. */
export function abbreviateCode(code: string): string {
  return `${code.slice(0, PREFIX_LENGTH)}…${code.slice(-SUFFIX_LENGTH)}`;
}

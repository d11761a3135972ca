import { convertMinorToEntry } from '../../domain/money/keypadEntry';

/** Returns the label of a `paymentAuthThresholdCents` value. */
export function describeThreshold(thresholdCents: bigint | null): string {
  if (thresholdCents === null) return 'Never';
  return thresholdCents === 0n ? 'Always' : `Over $${convertMinorToEntry(thresholdCents, 'usd')}`;
}

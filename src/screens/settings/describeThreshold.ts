import { convertMinorToEntry } from '../../domain/money/keypadEntry';

/** Words `paymentAuthThresholdCents`. */
export function describeThreshold(thresholdCents: bigint | null): string {
  if (thresholdCents === null) return 'Never';
  return thresholdCents === 0n ? 'Always' : `Over $${convertMinorToEntry(thresholdCents, 'usd')}`;
}

import { useState, type ReactNode } from 'react';

import { ChoiceRow } from '../../components/ChoiceRow';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';
import { useDependencies } from '../../contexts/DependenciesContext';
import { usePreferences, useUpdatePreferences } from '../../contexts/PreferencesContext';
import type { SessionFailure } from '../../hooks/useSessionAction';
import { SheetPage } from '../shared/SheetPage';
import { SessionFailureBanner } from '../unlock/SessionFailureBanner';
import { describeThreshold } from './describeThreshold';

const THRESHOLD_OPTIONS_CENTS = [0n, 2_000n, 5_000n, 10_000n, 25_000n, 50_000n, null];

export function PaymentThresholdScreen(): ReactNode {
  const { authentication } = useDependencies().device;
  const { paymentAuthThresholdCents } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [failure, setFailure] = useState<SessionFailure>();

  /** Without the prompt, whoever holds the unlocked phone could turn the protection off. */
  async function changeThreshold(thresholdCents: bigint | null): Promise<void> {
    if (thresholdCents === paymentAuthThresholdCents) return;
    setFailure(undefined);
    const result = await authentication.authenticate('Change when payments are confirmed');
    if (result === 'success') updatePreferences({ paymentAuthThresholdCents: thresholdCents });
    else setFailure(result);
  }

  return (
    <SheetPage title="Confirm payments">
      <Text variant="caption" color="textMuted">
        Confirm payments with fingerprint or face when they are over this amount, or when Twofold
        can&apos;t tell their value in dollars.
      </Text>
      <SessionFailureBanner failure={failure} />
      <Group role="radiogroup">
        {THRESHOLD_OPTIONS_CENTS.map((thresholdCents) => (
          <ChoiceRow
            key={String(thresholdCents)}
            label={describeThreshold(thresholdCents)}
            selected={thresholdCents === paymentAuthThresholdCents}
            onPress={() => void changeThreshold(thresholdCents)}
          />
        ))}
      </Group>
    </SheetPage>
  );
}

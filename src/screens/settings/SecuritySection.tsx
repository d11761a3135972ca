import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { NavigationRow } from '../../components/NavigationRow';
import { useToast } from '../../components/ToastProvider';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useSession, useWalletSettings } from '../../contexts/SessionContext';
import { useOpenSheet } from '../../navigation/useSheetNavigation';
import { ChoiceMenuRow } from './ChoiceMenuRow';
import { describeThreshold } from './describeThreshold';

/** None is under a minute: Android's pickers and permission prompts count as background time. */
const LOCK_TIMEOUT_OPTIONS = [
  { value: 60, label: '1 minute' },
  { value: 300, label: '5 minutes' },
  { value: 900, label: '15 minutes' },
  { value: 3_600, label: '1 hour' },
];

export function SecuritySection(): ReactNode {
  const session = useSession();
  const { backedUp, lockTimeoutSec } = useWalletSettings();
  const { paymentAuthThresholdCents } = usePreferences();
  const { showToast } = useToast();
  const openSheet = useOpenSheet();

  function saveLockTimeout(timeoutSec: number): void {
    session
      .updateSettings({ lockTimeoutSec: timeoutSec })
      .catch(() => showToast("Couldn't change when Twofold locks. Try again.", 'danger'));
  }

  return (
    <Group title="Security">
      <NavigationRow
        icon="key"
        label="Recovery phrase"
        value={backedUp ? 'Backed up' : 'Back up now'}
        valueColor={backedUp ? 'textMuted' : 'warning'}
        onPress={() => openSheet('Backup')}
      />
      <ChoiceMenuRow
        icon="lock"
        label="Lock after"
        hint="Twofold can lock sooner if your phone goes to sleep."
        options={LOCK_TIMEOUT_OPTIONS}
        selectedValue={lockTimeoutSec}
        onSelect={saveLockTimeout}
      />
      <NavigationRow
        icon="shield"
        label="Confirm payments"
        value={describeThreshold(paymentAuthThresholdCents)}
        onPress={() => openSheet('PaymentThreshold')}
      />
    </Group>
  );
}

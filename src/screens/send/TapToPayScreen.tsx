import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { PulseRings } from '../../components/PulseRings';
import { StatusSummary } from '../../components/StatusSummary';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDependencies } from '../../contexts/DependenciesContext';
import { findPaymentText } from '../../domain/payment-input/ndef';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import type { SheetScreenProps } from '../../navigation/routes';
import type { NfcReadResult } from '../../services/device/deviceServices';
import { SheetPage } from '../shared/SheetPage';
import { useInputSubmission } from './useInputSubmission';
import { useNfcSession } from './useNfcSession';

const TITLE = 'Tap to pay';
/** Android's quick settings can switch NFC without the app leaving the foreground. */
const AVAILABILITY_POLL_INTERVAL_MS = 1_000;
const FAILURE_MESSAGES = {
  read: 'That reader has nothing to pay. Ask for the payment to be started, or scan its QR code.',
  timeout: 'No reader was found. Hold the top of your phone against it.',
  failed: 'The connection to the reader was lost. Keep your phone still until it vibrates.',
};

export function TapToPayScreen({ navigation }: SheetScreenProps<'TapToPay'>): ReactNode {
  const { nfc } = useDependencies().device;
  const availability = useNfcAvailability(AVAILABILITY_POLL_INTERVAL_MS);
  const { state, submitScan, rejectInput, resetSubmission } = useInputSubmission((text) =>
    navigation.replace('Confirm', { text }),
  );

  function handleResult(result: NfcReadResult): void {
    if (result.status === 'cancelled') return navigation.goBack();
    const text = result.status === 'read' ? findPaymentText({ ndefMessage: result.records }) : null;
    if (text === null) rejectInput(FAILURE_MESSAGES[result.status]);
    else submitScan(text);
  }
  useNfcSession(availability === 'on' && state.status === 'idle', handleResult);
  useAnnouncement(state.status === 'resolving' ? 'Checking the code' : undefined);

  if (availability === 'off') {
    return (
      <SheetPage
        title={TITLE}
        footer={<Button label="Open Settings" onPress={() => void nfc.openSettings()} />}
      >
        <StatusSummary
          status="neutral"
          icon="contactless"
          title="Turn on NFC"
          message="Tap to pay needs NFC, which is switched off on this phone."
        />
      </SheetPage>
    );
  }
  if (state.status === 'rejected') {
    return (
      <SheetPage title={TITLE} footer={<Button label="Retry" onPress={resetSubmission} />}>
        <StatusSummary
          status="neutral"
          icon="contactless"
          title="Nothing was paid"
          message={state.message}
        />
      </SheetPage>
    );
  }
  return (
    <SheetPage
      title={TITLE}
      footer={<Button variant="outline" label="Cancel" onPress={() => navigation.goBack()} />}
    >
      <CenteredContent gap="lg">
        <PulseRings />
        <Text role="heading" variant="title" align="center">
          {state.status === 'idle' ? 'Hold near reader' : 'Checking…'}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {"You'll see the amount before\nanything is paid."}
        </Text>
      </CenteredContent>
    </SheetPage>
  );
}

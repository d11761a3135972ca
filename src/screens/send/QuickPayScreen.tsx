import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { useDependencies } from '../../contexts/DependenciesContext';
import { parsePaymentInput } from '../../domain/payment-input/parsePaymentInput';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { usePreload } from '../../hooks/usePreload';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import type { SheetScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { SheetPage } from '../shared/SheetPage';
import { CameraDenied } from './CameraDenied';
import { PayeeField } from './PayeeField';
import { PaymentForm } from './PaymentForm';
import { PaymentSummary } from './PaymentSummary';
import { useCameraAccess } from './useCameraAccess';
import { useInputSubmission } from './useInputSubmission';
import { Viewfinder } from './Viewfinder';

function loadConfirmModules(): unknown[] {
  return [DetailRow, Group, PaymentForm, PaymentSummary, parsePaymentInput];
}

export function QuickPayScreen({ navigation }: SheetScreenProps<'QuickPay'>): ReactNode {
  const { scanner } = useDependencies().device;
  const hasCameraAccess = useCameraAccess();
  const nfcAvailability = useNfcAvailability() ?? 'absent';
  const isOffline = useIsOffline();
  const submission = useInputSubmission((text) => navigation.navigate('Confirm', { text }));
  const { state } = submission;
  const isBusy = state.status === 'resolving';
  usePreload(loadConfirmModules);

  async function submitPhoto(): Promise<void> {
    const photo = await scanner.scanPhoto().catch(() => ({ status: 'no_code' }) as const);
    if (photo.status === 'found') submission.submitText(photo.text);
    if (photo.status === 'no_code') {
      submission.rejectInput("Couldn't find a QR code in that photo. Try a sharper or closer one.");
    }
  }

  return (
    <SheetPage title="Quick Pay" layout="form" gap="md">
      {hasCameraAccess === false ? (
        <CameraDenied isBusy={isBusy} onChoosePhoto={() => void submitPhoto()} />
      ) : (
        <Viewfinder
          hasAccess={hasCameraAccess === true}
          isBusy={isBusy}
          onScan={submission.submitScan}
          onChoosePhoto={() => void submitPhoto()}
        />
      )}
      {isOffline && <ConnectionBanner pausedActivity="Sending" />}
      {state.status === 'rejected' && (
        <Banner variant="danger" message={state.message} onDismiss={submission.resetSubmission} />
      )}
      <PayeeField submission={submission} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="star"
          label="Favourites"
          onPress={() => navigation.navigate('Favourites')}
        />
        {nfcAvailability !== 'absent' && (
          <Button
            variant="outline"
            icon="contactless"
            label="Tap to pay"
            onPress={() => navigation.navigate('TapToPay')}
          />
        )}
      </ButtonRow>
    </SheetPage>
  );
}

import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { normalizeChainAddress } from '../../../domain/top-up/chainDeposit';
import type { SheetScreenProps } from '../../../navigation/routes';
import { PaymentCodeField } from '../../shared/PaymentCodeField';
import { SheetPage } from '../../shared/SheetPage';

const RECOVERY_PHRASE_ERROR = "That looks like a recovery phrase. Keep it secret: it wasn't saved.";

export function RefundAddressScreen({
  navigation,
  route,
}: SheetScreenProps<'RefundAddress'>): ReactNode {
  const { source, refundAddress = '' } = route.params;
  const [field, setField] = useState<{ text: string; error?: string }>({ text: refundAddress });

  function saveAddress(): void {
    navigation.popTo('DepositAmount', { source, refundAddress: normalizeChainAddress(field.text) });
  }

  return (
    <SheetPage
      title="Refund address"
      layout="form"
      footer={<Button label="Save" onPress={saveAddress} />}
    >
      <PaymentCodeField
        label={`Your ${source.chainName} address (optional)`}
        value={field.text}
        error={field.error}
        autoFocus
        enterKeyHint="done"
        onChangeText={(text) => setField({ text })}
        onRecoveryPhrase={() => setField({ text: '', error: RECOVERY_PHRASE_ERROR })}
        onSubmitEditing={saveAddress}
      />
      <Text variant="caption" color="textMuted">
        If the top-up fails, your {source.token} is returned here. Add an address that you control
        if you are sending from an exchange, which may not pass a refund on.
      </Text>
    </SheetPage>
  );
}

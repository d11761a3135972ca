import { useState, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { Keypad } from '../../components/Keypad';
import { TextField } from '../../components/TextField';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { BitcoinPrice, Money } from '../../domain/money/money';
import { convertMoney } from '../../domain/money/price';
import { sanitizeText } from '../../domain/text/sanitizeText';
import { useAmountEntry } from '../../hooks/useAmountEntry';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import type { SheetScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { DestinationLabel } from '../shared/DestinationLabel';
import { SheetPage } from '../shared/SheetPage';
import { SwitchableAmount } from '../shared/SwitchableAmount';
import { useCurrentPrice } from '../shared/useCurrentPrice';

/** In any script, this many characters fit the 639 bytes of a BOLT11 description. */
const MAX_NOTE_LENGTH = 140;
const ZERO_SATS: Money = { kind: 'bitcoin', amountMinor: 0n };

/** Returns `undefined` for dollars without a current price. */
function convertToSats(amount: Money, price: BitcoinPrice | undefined): bigint | undefined {
  if (amount.kind === 'bitcoin') return amount.amountMinor;
  return price && convertMoney(amount, price).amountMinor;
}

export function RequestAmountScreen({ navigation }: SheetScreenProps<'RequestAmount'>): ReactNode {
  const entry = useAmountEntry(ZERO_SATS);
  const amountSats = convertToSats(entry.amount, useCurrentPrice());
  const [noteText, setNoteText] = useState('');
  const note = sanitizeText(noteText);
  const excessLength = note.length - MAX_NOTE_LENGTH;
  const noteError =
    excessLength > 0
      ? `Up to ${MAX_NOTE_LENGTH} characters fit. Remove ${excessLength}.`
      : undefined;
  const { isShort } = useBreakpoints();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function openInvoice(): void {
    navigation.navigate('Invoice', { amountSats: String(amountSats), note: note || undefined });
  }

  return (
    <SheetPage
      title="Request amount"
      layout="form"
      gap="sm"
      footer={
        <>
          {!isKeyboardVisible && <Keypad {...entry.keypadProps} />}
          <Button
            label="Create invoice"
            disabled={!amountSats || noteError !== undefined || isOffline}
            onPress={openInvoice}
          />
        </>
      }
    >
      <CenteredContent gap="xs">
        <SwitchableAmount entry={entry} />
        {!isShort && !isOffline && <DestinationLabel balances={['bitcoin']} />}
      </CenteredContent>
      {isOffline && <ConnectionBanner pausedActivity="Requesting" />}
      {amountSats === undefined && (
        <Banner
          variant="warning"
          message="The bitcoin price is out of date."
          action={{ label: 'Enter in bitcoin', onPress: () => entry.setAmount(ZERO_SATS) }}
        />
      )}
      <TextField
        label="Note"
        labelHidden
        placeholder="Note for the payer"
        value={noteText}
        onChangeText={setNoteText}
        hint={`Optional, ${MAX_NOTE_LENGTH} characters max.`}
        error={noteError}
        returnKeyType="done"
      />
    </SheetPage>
  );
}

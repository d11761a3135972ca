import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { Chip } from '../../components/Chip';
import { Group } from '../../components/Group';
import { Keypad } from '../../components/Keypad';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { spacing } from '../../constants/theme';
import { shortenCounterparty } from '../../domain/history/transactionTitle';
import { SheetPage } from '../shared/SheetPage';
import { SwitchableAmount } from '../shared/SwitchableAmount';
import { AmountLimits } from './AmountLimits';
import { describePayee } from './describePayee';
import { PaymentBanner } from './PaymentBanner';
import { QuotedAmount } from './QuotedAmount';
import { SourceRow } from './SourceRow';
import type { Payment } from './usePayment';

interface AmountStepProps {
  payment: Payment;
  onReview: () => void;
}

/** Pay is on the next step, so that a slip from the keypad's bottom row cannot send money. */
export function AmountStep({ payment, onReview }: AmountStepProps): ReactNode {
  const { payee, draft, balance, isBlocked } = payment;
  const { isShort } = useBreakpoints();
  const address = shortenCounterparty(describePayee(payee).address);
  const isMax = draft.request.amount === 'max';
  const hasAmount = isMax || draft.entry.amount.amountMinor > 0n;

  const footer = (
    <>
      <Keypad {...draft.entry.keypadProps} />
      <Button label="Review" disabled={!hasAmount || isBlocked} onPress={onReview} />
    </>
  );

  return (
    <SheetPage title={isShort ? address : 'Confirm'} gap={isShort ? 'xs' : 'md'} footer={footer}>
      {!isShort && (
        <View>
          <Text variant="caption" color="textMuted" align="center">
            To
          </Text>
          <Text weight="bold" align="center">
            {address}
          </Text>
        </View>
      )}
      <CenteredContent gap="xs">
        {isMax ? <QuotedAmount payment={payment} /> : <SwitchableAmount entry={draft.entry} />}
      </CenteredContent>
      {!hasAmount && !isShort && <AmountLimits payee={payee} />}
      <PaymentBanner payment={payment} />
      <View style={styles.sourceAndMax}>
        <View style={styles.source}>
          <Group>
            <SourceRow payment={payment} showsFunds />
          </Group>
        </View>
        <Chip
          size="medium"
          label="Max"
          aria-label="Send max"
          onPress={() => draft.selectMax(balance)}
        />
      </View>
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  sourceAndMax: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  source: { flex: 1 },
});

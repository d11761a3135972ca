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
import { SheetPage } from '../shared/SheetPage';
import { SwitchableAmount } from '../shared/SwitchableAmount';
import { AmountLimits } from './AmountLimits';
import { PaymentBanner } from './PaymentBanner';
import { QuotedAmount } from './QuotedAmount';
import { SourceRow } from './SourceRow';
import type { Payment } from './usePayment';

interface AmountStepProps {
  payment: Payment;
  onReview: () => void;
}

/** Its button opens the review, so that the fee is seen first and a mistyped key cannot pay. */
export function AmountStep({ payment, onReview }: AmountStepProps): ReactNode {
  const { payee, payeeLabel, draft, balance, isBlocked } = payment;
  const { isShort } = useBreakpoints();
  const isMax = draft.request.amount === 'max';
  const hasAmount = isMax || draft.entry.amount.amountMinor > 0n;
  const canPay = hasAmount && !isBlocked;

  const footer = (
    <>
      <Keypad {...draft.entry.keypadProps} />
      <Button label={canPay ? 'Review and pay' : 'Pay'} disabled={!canPay} onPress={onReview} />
    </>
  );

  return (
    <SheetPage title={isShort ? payeeLabel : 'Confirm'} gap={isShort ? 'xs' : 'md'} footer={footer}>
      {!isShort && (
        <View>
          <Text variant="caption" color="textMuted" align="center">
            To
          </Text>
          <Text weight="bold" align="center">
            {payeeLabel}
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

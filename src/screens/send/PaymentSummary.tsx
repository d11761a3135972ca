import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CenteredContent } from '../../components/CenteredContent';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { describePayee } from './describePayee';
import { QuotedAmount } from './QuotedAmount';
import type { Payment } from './usePayment';

interface PaymentSummaryProps {
  payment: Payment;
  onEditAmount: (() => void) | undefined;
}

/** Who is paid and how much. Nothing here is text that the payee wrote. */
export function PaymentSummary({ payment, onEditAmount }: PaymentSummaryProps): ReactNode {
  const { payee, favourite, isPaying } = payment;
  const { isShort } = useBreakpoints();
  const { name, address } = describePayee(payee, favourite.name);
  const hasInitial = favourite.name !== undefined || payee.destination.kind === 'lnurl';

  return (
    <CenteredContent>
      {!isShort && <Avatar size="large" name={name} icon={hasInitial ? undefined : 'zap'} />}
      <View testID="payee" style={styles.payee}>
        <Text weight="bold" align="center">
          {name}
        </Text>
        {address !== name && (
          <Text variant="caption" color="textMuted" align="center">
            {address}
          </Text>
        )}
      </View>
      <QuotedAmount payment={payment} />
      {onEditAmount && (
        <Chip icon="edit-2" label="Change amount" disabled={isPaying} onPress={onEditAmount} />
      )}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  payee: { alignSelf: 'stretch' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceBadge } from '../../components/BalanceBadge';
import { DetailRow } from '../../components/DetailRow';
import { FittedAmount } from '../../components/FittedAmount';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { formatMoney, formatMoneyParts } from '../../domain/money/formatMoney';
import type { Money } from '../../domain/money/money';
import { convertMoney } from '../../domain/money/price';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import type { WalletInvoice } from '../../services/spark/invoiceService';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { CountdownRow } from '../shared/CountdownRow';
import { MemoRow } from '../shared/MemoRow';
import { useCurrentPrice } from '../shared/useCurrentPrice';
import { ShareableCode } from './ShareableCode';

interface UnpaidInvoiceProps {
  invoice: WalletInvoice;
  note: string | undefined;
}

export function UnpaidInvoice({ invoice, note }: UnpaidInvoiceProps): ReactNode {
  const format = useMoneyFormat();
  const price = useCurrentPrice();
  const isOffline = useIsOffline();
  const amount: Money = { kind: 'bitcoin', amountMinor: invoice.amountSats };
  // Upper case selects the alphanumeric QR mode, which needs fewer modules.
  const qrValue = `lightning:${invoice.encoded}`.toUpperCase();

  return (
    <>
      {isOffline && (
        <ConnectionBanner message="This invoice can still be paid. You'll see the payment when the connection is back." />
      )}
      <ShareableCode label="Invoice" text={invoice.encoded} qrValue={qrValue}>
        <View style={styles.amount}>
          <FittedAmount {...formatMoneyParts(amount, format)} size="small" />
          {price && (
            <Text variant="caption" color="textMuted" align="center">
              ≈ {formatMoney(convertMoney(amount, price), format)}
            </Text>
          )}
        </View>
      </ShareableCode>
      <Group>
        <CountdownRow label="Expires in" expiresAtMs={invoice.expiresAtMs} />
        <DetailRow
          label="Arrives in"
          value={BALANCE_NAMES.bitcoin}
          badge={<BalanceBadge kind="bitcoin" />}
        />
        {note !== undefined && <MemoRow memo={note} />}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { alignSelf: 'stretch' },
});

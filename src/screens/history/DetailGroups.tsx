import type { ReactNode } from 'react';

import { BalanceBadge } from '../../components/BalanceBadge';
import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import type { Transaction } from '../../domain/history/transaction';
import { useCopyText } from '../../hooks/useCopyText';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { MemoRow } from '../shared/MemoRow';
import { listAmountDetails, listPartyDetails, listRecordDetails, type Detail } from './listDetails';
import { NoteField } from './NoteField';
import { getStatusLabel } from './transactionLabels';

export function DetailGroups({ transaction }: { transaction: Transaction }): ReactNode {
  const format = useMoneyFormat();
  const copyText = useCopyText();
  const status = getStatusLabel(transaction);

  function renderDetail({ label, value, balance, copy }: Detail): ReactNode {
    if (!value) return null;
    const onPress = copy && (() => copyText(copy.text ?? value, copy.name));
    return (
      <DetailRow
        key={label}
        label={label}
        value={value}
        badge={balance && <BalanceBadge kind={balance} />}
        onPress={onPress}
        actionIcon="copy"
      />
    );
  }

  return (
    <>
      <Group>
        <DetailRow label="Status" value={status.text} valueColor={status.color} bold />
        {listPartyDetails(transaction).map(renderDetail)}
        {listAmountDetails(transaction, format).map(renderDetail)}
        {transaction.memo ? <MemoRow memo={transaction.memo} /> : null}
      </Group>
      <NoteField key={transaction.id} transaction={transaction} />
      <Group>{listRecordDetails(transaction).map(renderDetail)}</Group>
    </>
  );
}

import type { ReactNode } from 'react';

import type { SheetScreenProps } from '../../navigation/routes';
import { DestinationLabel } from '../shared/DestinationLabel';
import { SheetPage } from '../shared/SheetPage';
import { MethodCard } from './MethodCard';
import { PendingTopUps } from './PendingTopUps';

export function TopUpScreen({ navigation }: SheetScreenProps<'TopUp'>): ReactNode {
  return (
    <SheetPage title="Top up">
      <DestinationLabel balances={['cash']} />
      <MethodCard
        icon="credit-card"
        label="By card"
        description="Debit or credit. Usually arrives within minutes."
        onPress={() => navigation.navigate('CardAmount')}
      />
      <MethodCard
        icon="link"
        label="With USDC or USDT"
        description="Dollar tokens, from an exchange or a wallet on another network."
        onPress={() => navigation.navigate('DepositSource')}
      />
      <PendingTopUps />
    </SheetPage>
  );
}

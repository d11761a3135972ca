import type { ReactNode } from 'react';

import { Group } from '../../components/Group';
import { NavigationRow } from '../../components/NavigationRow';
import type { SheetScreenProps } from '../../navigation/routes';
import { SheetPage } from '../shared/SheetPage';
import { PendingTopUps } from './PendingTopUps';

export function TopUpScreen({ navigation }: SheetScreenProps<'TopUp'>): ReactNode {
  return (
    <SheetPage title="Top up">
      <Group title="Add money to Digital Cash">
        <NavigationRow
          icon="credit-card"
          label="By card"
          description="Debit or credit. Usually arrives within minutes."
          onPress={() => navigation.navigate('CardAmount')}
        />
        <NavigationRow
          icon="link"
          label="With USDC or USDT"
          description="From an exchange, or a wallet on another network."
          onPress={() => navigation.navigate('DepositSource')}
        />
      </Group>
      <PendingTopUps />
    </SheetPage>
  );
}

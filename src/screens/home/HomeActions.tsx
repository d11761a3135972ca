import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '../../components/ActionTile';
import { spacing } from '../../constants/theme';
import type { BalanceKind } from '../../domain/money/money';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { useOpenSheet } from '../../navigation/useSheetNavigation';

export function HomeActions({ selectedBalance }: { selectedBalance: BalanceKind }): ReactNode {
  const openSheet = useOpenSheet();
  const isOffline = useIsOffline();

  return (
    <View style={styles.row}>
      <ActionTile
        icon="arrow-up-right"
        label="Send"
        disabled={isOffline}
        onPress={() => openSheet('QuickPay')}
      />
      <ActionTile icon="arrow-down-left" label="Receive" onPress={() => openSheet('Receive')} />
      <ActionTile
        icon="plus"
        label="Top up"
        disabled={isOffline}
        onPress={() => openSheet('TopUp')}
      />
      <ActionTile
        icon="repeat"
        label="Convert"
        disabled={isOffline}
        onPress={() => openSheet('Convert', { from: selectedBalance })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceTile } from '../../../components/ChoiceTile';
import { Group } from '../../../components/Group';
import { NavigationRow } from '../../../components/NavigationRow';
import { StatusSummary } from '../../../components/StatusSummary';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { listTokens, type DepositToken } from '../../../domain/top-up/chainDeposit';
import { useDepositRoutes } from '../../../hooks/useDeposit';
import type { SheetScreenProps } from '../../../navigation/routes';
import { SheetPage } from '../../shared/SheetPage';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { useTopUpFormat } from '../useTopUpFormat';

const TITLE = 'USDC or USDT';

export function DepositSourceScreen({ navigation }: SheetScreenProps<'DepositSource'>): ReactNode {
  const { formatShortDollars } = useTopUpFormat();
  const query = useDepositRoutes();
  const [pressedToken, setPressedToken] = useState<DepositToken>();
  const routes = query.data;

  if (!routes) return <QueryPlaceholder title={TITLE} subject="options" query={query} />;
  if (routes.length === 0) {
    return (
      <SheetPage title={TITLE}>
        <StatusSummary
          status="neutral"
          icon="link"
          title="No networks available"
          message="Twofold can't take USDC or USDT at the moment. You can still use Receive."
        />
      </SheetPage>
    );
  }

  const tokens = listTokens(routes);
  const selectedToken = pressedToken ?? tokens[0];
  return (
    <SheetPage title={TITLE}>
      <View style={styles.tokenSection}>
        <Text role="heading" variant="caption" color="textMuted">
          What are you sending?
        </Text>
        <View role="radiogroup" aria-label="Token" style={styles.tokens}>
          {tokens.map((token) => (
            <ChoiceTile
              key={token}
              label={token}
              selected={token === selectedToken}
              onPress={() => setPressedToken(token)}
            />
          ))}
        </View>
      </View>
      <Group title="On which network?">
        {routes
          .filter(({ token }) => token === selectedToken)
          .map(({ limits, ...source }) => (
            <NavigationRow
              key={source.chain}
              label={source.chainName}
              value={`Min ${formatShortDollars(limits.minCents)}`}
              onPress={() => navigation.navigate('DepositAmount', { source })}
            />
          ))}
      </Group>
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  tokenSection: { gap: spacing.sm },
  tokens: { flexDirection: 'row', gap: spacing.sm },
});

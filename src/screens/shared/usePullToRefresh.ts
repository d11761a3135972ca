import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../../components/ThemeProvider';
import { useRefreshWallet } from '../../hooks/useWalletSync';

/** The indicator follows only a refresh that the user started, never the polling. */
export function usePullToRefresh(): RefreshControlProps {
  const { colors } = useTheme();
  const refreshWallet = useRefreshWallet();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refreshWallet().then(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: startRefresh,
    tintColor: colors.textMuted,
    colors: [colors.text],
    progressBackgroundColor: colors.surface,
  };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useWalletSelector } from '../../hooks/useWalletSnapshot';
import type { TabScreenProps } from '../../navigation/routes';

/** Mounting blocks input, so it waits, and is cancelled if the user leaves Home first. */
const PRELOAD_DELAY_MS = 1_000;

interface HistoryTab {
  /** Opens History at its first row, without filters. */
  openFullHistory: () => void;
}

/** Mounts History behind an idle Home, so that opening it only switches the tab. */
export function useHistoryTab({ navigation, route }: TabScreenProps<'Home'>): HistoryTab {
  const statusRef = useRef<'unmounted' | 'preloaded' | 'visited'>('unmounted');
  const shouldPreload = useWalletSelector(
    ({ transactions, restoredTransferCount }) =>
      Boolean(transactions?.length) && restoredTransferCount === undefined,
  );

  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) => {
        if (state.routes[state.index]?.name === 'History') statusRef.current = 'visited';
      }),
    [navigation],
  );

  useFocusEffect(
    useCallback(() => {
      if (!shouldPreload || statusRef.current !== 'unmounted') return undefined;
      const timer = setTimeout(() => {
        statusRef.current = 'preloaded';
        navigation.preload('History');
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation, shouldPreload]),
  );

  function openFullHistory(): void {
    if (statusRef.current !== 'visited') navigation.navigate('History');
    // A route without a key mounts anew, so History drops its filters and scroll position.
    else navigation.reset({ index: 1, routes: [route, { name: 'History' }] });
  }

  return { openFullHistory };
}

import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { SheetParamList } from './routes';

type OpenSheet = <Name extends keyof SheetParamList>(
  screen: Name,
  ...params: undefined extends SheetParamList[Name]
    ? [SheetParamList[Name]?]
    : [SheetParamList[Name]]
) => void;

/** Returns a function that opens the sheet at `screen`, or goes there if the sheet is open. */
export function useOpenSheet(): OpenSheet {
  const navigation = useNavigation();
  return useCallback<OpenSheet>(
    (screen, ...[params]) =>
      navigation.dispatch(CommonActions.navigate('Sheet', { screen, params })),
    [navigation],
  );
}

/** Returns a function that closes the whole sheet, from any depth of its stack. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.dispatch(StackActions.popTo('Tabs')), [navigation]);
}

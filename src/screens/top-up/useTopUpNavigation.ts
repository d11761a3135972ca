import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TopUpParamList } from '../../navigation/sheets/topUpRoutes';

type ResetFlow = <Name extends keyof TopUpParamList>(
  name: Name,
  params?: TopUpParamList[Name],
) => void;

/** Returns a function that leaves only the method page under `name`, so Back repeats no step. */
export function useResetTopUpFlow(): ResetFlow {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch(
      CommonActions.reset({ index: 1, routes: [{ name: 'TopUp' }, { name, params }] }),
    );
}

/** Keeps the page open while a top-up is being created, and then calls `onCreated`. */
export function useAwaitCreation<Result>(
  { isPending, result }: { isPending: boolean; result: Result | undefined },
  onCreated: (result: Result) => void,
): void {
  const handleCreated = useEffectEvent(onCreated);
  usePreventRemove(isPending, () => undefined);
  useEffect(() => {
    if (result) handleCreated(result);
  }, [result]);
}

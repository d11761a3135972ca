import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { useSessionAction, type SessionAction } from '../../hooks/useSessionAction';
import type { LockedParamList } from '../../navigation/routes';

/** `useSessionAction` for the locked screens, where a missing screen lock has its own page. */
export function useLockedAction(): SessionAction {
  const navigation = useNavigation<NavigationProp<LockedParamList>>();
  const action = useSessionAction((failure) => {
    if (failure === 'no_screen_lock') navigation.navigate('ScreenLock');
  });
  return action.failure === 'no_screen_lock' ? { ...action, failure: undefined } : action;
}

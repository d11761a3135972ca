import NetInfo from '@react-native-community/netinfo';

import { createObservableStore, type ObservableValue } from '../observableStore';

export function observeConnectivity(): ObservableValue<boolean> {
  const isConnected = createObservableStore(true);
  // The reachability probe would contact a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => isConnected.setValue(state.isConnected !== false));
  return isConnected;
}

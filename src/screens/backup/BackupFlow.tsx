import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useBlockScreenCapture } from '../../hooks/useBlockScreenCapture';
import type { BackupStepProps } from './BackupPage';
import { CheckStep } from './CheckStep';
import { PhraseStep } from './PhraseStep';

type BackupParamList = { BackupPhrase: undefined; BackupCheck: undefined };
type BackupScreenProps = NativeStackScreenProps<BackupParamList>;

const Stack = createNativeStackNavigator<BackupParamList>();

/** The words are passed as props, because a phrase must never enter the navigation state. */
export function BackupFlow(props: BackupStepProps): ReactNode {
  useBlockScreenCapture();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="BackupPhrase">
        {({ navigation }: BackupScreenProps) => (
          <PhraseStep {...props} onNext={() => navigation.navigate('BackupCheck')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="BackupCheck">
        {({ navigation }: BackupScreenProps) => (
          <CheckStep {...props} onBack={() => navigation.goBack()} />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

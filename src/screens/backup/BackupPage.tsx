import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export interface BackupStepProps {
  words: readonly string[];
  /** `screen` follows Create. `sheet` is opened later, over the tabs. */
  presentation: 'screen' | 'sheet';
  /** Leaves the flow, whether or not the check was passed. */
  onFinish: () => void;
}

interface BackupPageProps extends Omit<BackupStepProps, 'words'> {
  stepNumber: 1 | 2;
  title: string;
  subtitle: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function BackupPage({
  presentation,
  stepNumber,
  subtitle,
  onFinish,
  children,
  ...pageProps
}: BackupPageProps): ReactNode {
  if (presentation === 'screen') {
    return (
      <Screen {...pageProps} step={`Step ${stepNumber} of 2`} subtitle={subtitle}>
        {children}
      </Screen>
    );
  }
  return (
    <Sheet {...pageProps} onClose={onFinish}>
      <Text variant="caption" color="textMuted">
        {subtitle}
      </Text>
      {children}
    </Sheet>
  );
}

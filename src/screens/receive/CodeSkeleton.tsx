import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { useQrCodeSideLength } from '../../components/QrCode';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';

/** The loading state of a `ShareableCode`. */
export function CodeSkeleton({ label }: { label: string }): ReactNode {
  const sideLength = useQrCodeSideLength(useBreakpoints().isShort ? 'medium' : 'large');

  return (
    <CenteredContent gap="lg">
      <Skeleton width={sideLength} height={sideLength} radius="lg" label={label} />
      <Text aria-hidden variant="caption" color="textMuted" align="center">
        {label}…
      </Text>
    </CenteredContent>
  );
}

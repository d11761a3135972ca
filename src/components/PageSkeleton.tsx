import type { ReactElement } from 'react';

import { sizes } from '../constants/theme';
import { CenteredContent } from './CenteredContent';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** The loading state of a page that has an amount above a group of rows. */
export function PageSkeleton({ label }: { label: string }): ReactElement {
  return (
    <>
      <CenteredContent gap="lg">
        <Skeleton width="50%" height={sizes.row} label={label} />
        <Text aria-hidden variant="caption" color="textMuted" align="center">
          {label}…
        </Text>
      </CenteredContent>
      <Skeleton height={3 * sizes.row} radius="md" />
      <Skeleton height={sizes.control} radius="md" />
    </>
  );
}

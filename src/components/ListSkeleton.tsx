import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  label: string;
  rowCount?: number;
}

/** The loading state of a list of `ListRow`s. */
export function ListSkeleton({ label, rowCount = 3 }: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="full" />
          <View style={styles.lines}>
            <Skeleton width="65%" />
            <Skeleton width="40%" height={spacing.md} />
          </View>
          <Skeleton width="18%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

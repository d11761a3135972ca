import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';

interface DiscProps {
  diameter: number;
  backgroundColor: string;
  children: ReactNode;
}

/** A decorative circle with centred content. */
export function Disc({ diameter, backgroundColor, children }: DiscProps): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { fixedColors, radii, spacing } from '../constants/theme';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const MAX_SIDE_LENGTHS = { large: 286, medium: 216 };
const QUIET_ZONE = spacing.gutter;

type QrCodeSize = keyof typeof MAX_SIDE_LENGTHS;

interface QrCodeProps {
  value: string;
  label: string;
  /** Copies the encoded value. */
  onPress: () => void;
  size?: QrCodeSize;
}

export function useQrCodeSideLength(size: QrCodeSize): number {
  return Math.min(MAX_SIDE_LENGTHS[size], useWindowDimensions().width - 2 * spacing.gutter);
}

/** Dark on white in both colour schemes, because many scanners reject inverted codes. */
export function QrCode({ value, label, onPress, size = 'large' }: QrCodeProps): ReactElement {
  const { colors } = useTheme();
  const sideLength = useQrCodeSideLength(size);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Copies it"
      onPress={() => onPress()}
      testID="qr-code"
      style={[styles.frame, { width: sideLength, height: sideLength, borderColor: colors.border }]}
    >
      {/* A screen needs little error correction, and level L gives a long invoice larger modules. */}
      <QrCodeSvg
        value={value}
        ecl="L"
        size={sideLength - 2 * QUIET_ZONE}
        color={fixedColors.black}
        backgroundColor={fixedColors.white}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.lg,
    backgroundColor: fixedColors.white,
  },
});

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { ThemeProvider, useTheme } from '../../components/ThemeProvider';
import { useBreakpoints } from '../../components/useBreakpoints';
import { colorsByScheme, fixedColors, radii, spacing } from '../../constants/theme';
import { useAppStatus, useDependencies } from '../../contexts/DependenciesContext';

const CORNERS_PATH =
  'M1 23V12A11 11 0 0 1 12 1h11M77 1h11a11 11 0 0 1 11 11v11M99 77v11a11 11 0 0 1-11 11H77M23 99H12A11 11 0 0 1 1 88V77';
const MIN_CORNERS_SIZE = 56;
const MAX_CORNERS_SIZE = 232;

interface ViewfinderProps {
  hasAccess: boolean;
  isBusy: boolean;
  onScan: (text: string) => void;
  onChoosePhoto: () => void;
}

interface CameraProps extends Pick<ViewfinderProps, 'hasAccess' | 'onScan'> {
  isTorchOn: boolean;
}

/** Holds the camera only while it is in view. */
function Camera({ hasAccess, ...scannerProps }: CameraProps): ReactNode {
  const { scanner } = useDependencies().device;
  const isFocused = useIsFocused();
  const isInForeground = useAppStatus() !== 'background';

  return (
    <scanner.View
      {...scannerProps}
      isActive={hasAccess && isFocused && isInForeground}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Its controls are dark in both colour schemes. */
export function Viewfinder({
  hasAccess,
  isBusy,
  onScan,
  onChoosePhoto,
}: ViewfinderProps): ReactNode {
  const { fontScale } = useTheme();
  const { isShort } = useBreakpoints();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <ThemeProvider colorScheme="dark" fontScale={fontScale}>
      <View style={[styles.viewfinder, isShort && styles.compact]}>
        <Camera hasAccess={hasAccess} isTorchOn={isTorchOn} onScan={onScan} />
        <View style={styles.target}>
          <Svg
            aria-hidden
            viewBox="0 0 100 100"
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
          >
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={fixedColors.white}
              strokeWidth={1.8}
              strokeLinecap="round"
            />
          </Svg>
          {isBusy && <Spinner label="Checking the code" size="large" />}
        </View>
        <View style={styles.caption}>
          <Text variant={isShort ? 'caption' : 'body'} align="center">
            {isBusy ? 'Checking…' : 'Point at a payment code'}
          </Text>
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="zap"
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant={isTorchOn ? 'primary' : 'surface'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <IconButton icon="image" label="Choose a photo" onPress={onChoosePhoto} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: fixedColors.black,
    overflow: 'hidden',
  },
  compact: { gap: spacing.sm },
  target: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: MIN_CORNERS_SIZE,
    maxHeight: MAX_CORNERS_SIZE,
  },
  // White text needs its own ground: a printed code fills the picture with white.
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colorsByScheme.dark.surface,
  },
  controls: { flexDirection: 'row', gap: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { radii, spacing } from '../../constants/theme';
import { useDependencies } from '../../contexts/DependenciesContext';

interface CameraDeniedProps {
  isBusy: boolean;
  onChoosePhoto: () => void;
}

export function CameraDenied({ isBusy, onChoosePhoto }: CameraDeniedProps): ReactNode {
  const { links } = useDependencies().device;
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {isBusy ? <Spinner label="Checking the code" /> : <Icon name="camera-off" size="large" />}
      <Text role="heading" weight="bold" align="center">
        Camera access is off
      </Text>
      <Text variant="caption" color="textMuted" align="center" style={styles.message}>
        Allow it in Settings, or paste a code below.
      </Text>
      <ChipRow>
        <Chip
          size="medium"
          variant="background"
          label="Open Settings"
          onPress={() => void links.openSettings()}
        />
        <Chip size="medium" variant="background" label="Choose a photo" onPress={onChoosePhoto} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  message: { marginBottom: spacing.sm },
});

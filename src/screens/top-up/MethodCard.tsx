import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disc } from '../../components/Disc';
import { Icon, type IconName } from '../../components/Icon';
import { joinLabels } from '../../components/joinLabels';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../constants/theme';

interface MethodCardProps {
  icon: IconName;
  label: string;
  description: string;
  onPress: () => void;
}

export function MethodCard({ icon, label, description, onPress }: MethodCardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={joinLabels(label, description)}
      onPress={() => onPress()}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.header}>
        <Disc diameter={sizes.touchTarget} backgroundColor={colors.text}>
          <Icon name={icon} color="background" />
        </Disc>
        <Text variant="header" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-right" color="textMuted" />
      </View>
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

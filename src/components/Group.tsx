import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { Divider } from './Divider';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface GroupProps {
  title?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A rounded surface with a divider between its direct children. */
export function Group({ title, role = 'group', children }: GroupProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.container}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color="textMuted">
          {title}
        </Text>
      )}
      <View
        role={role}
        aria-label={title}
        style={[styles.surface, { backgroundColor: colors.surface }]}
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  surface: { borderRadius: radii.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, radii, sizes, spacing } from '../constants/theme';
import { BottomFade } from './BottomFade';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useBottomInset, useTabCapsuleInset } from './insets';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const TAB_WIDTH = 64;

interface TabCapsuleProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: IconName }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
  onQuickPay: () => void;
  quickPayDisabled?: boolean;
}

/** The floating tab bar, with the Quick Pay button beside it. */
export function TabCapsule<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
  onQuickPay,
  quickPayDisabled,
}: TabCapsuleProps<Key>): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  const fadeHeight = useTabCapsuleInset();

  return (
    <>
      <BottomFade height={fadeHeight} />
      <View style={[styles.bar, { paddingBottom }]}>
        <View
          role="tablist"
          style={[
            styles.capsule,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          {tabs.map(({ key, label, icon }) => {
            const isSelected = key === selectedKey;
            return (
              <Touchable
                key={key}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => onSelect(key)}
                style={[
                  styles.tab,
                  { backgroundColor: isSelected ? colors.surface : colors.background },
                ]}
              >
                <Icon name={icon} size="large" color={isSelected ? 'text' : 'textMuted'} />
              </Touchable>
            );
          })}
        </View>
        <IconButton
          icon="scan"
          label="Quick Pay"
          variant="primary"
          size="large"
          disabled={quickPayDisabled}
          onPress={onQuickPay}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
  },
  capsule: {
    flexDirection: 'row',
    height: sizes.tabCapsule,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
    boxShadow: `0 6px 24px ${fixedColors.shadow}`,
  },
  tab: { width: TAB_WIDTH, alignItems: 'center', borderRadius: radii.full },
});

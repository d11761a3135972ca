import type { ReactElement } from 'react';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  icon?: IconName;
  disabled?: boolean;
}

export function ToggleRow({
  label,
  value,
  onValueChange,
  icon,
  disabled = false,
}: ToggleRowProps): ReactElement {
  const color = disabled ? 'textMuted' : 'text';

  function handlePress(): void {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={rowStyles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text color={color} style={rowStyles.content}>
        {label}
      </Text>
      <Toggle value={value} />
    </Touchable>
  );
}

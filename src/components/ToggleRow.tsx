import type { ReactElement } from 'react';

import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function ToggleRow({
  label,
  value,
  onValueChange,
  description,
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
      aria-label={joinLabels(label, description)}
      disabled={disabled}
      onPress={handlePress}
      style={rowStyles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <RowLabel label={label} description={description} color={color} />
      <Toggle value={value} />
    </Touchable>
  );
}

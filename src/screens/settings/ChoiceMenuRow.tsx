import { useState, type ReactNode } from 'react';

import { ChoiceMenu } from '../../components/ChoiceMenu';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';

interface ChoiceMenuRowProps<Value> {
  icon: IconName;
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a menu of all of them. */
export function ChoiceMenuRow<Value>({
  icon,
  label,
  ...menuProps
}: ChoiceMenuRowProps<Value>): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedOption = menuProps.options.find(({ value }) => value === menuProps.selectedValue);

  return (
    <>
      <NavigationRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsMenuOpen(true)}
      />
      <ChoiceMenu
        {...menuProps}
        title={label}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

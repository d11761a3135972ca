import type { ReactElement } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_PROPS = {
  body: { variant: 'body', weight: 'bold' },
  caption: { variant: 'caption', weight: 'bold' },
  muted: { variant: 'caption', color: 'textMuted' },
} as const;

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface InlineButtonProps extends LabelledAction {
  variant?: keyof typeof TEXT_PROPS;
}

/** A text-only action at the end of a field, a banner or a section header. */
export function InlineButton({
  label,
  onPress,
  variant = 'body',
}: InlineButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <Text {...TEXT_PROPS[variant]} align="right">
        {label}
      </Text>
    </Touchable>
  );
}

import { memo, type ReactElement } from 'react';

import { fixedColors } from '../constants/theme';
import { Disc } from './Disc';
import { StrokeIcon } from './StrokeIcon';

const DIAMETER = 26;
// Space Mono has no bitcoin sign. The dollar sign is drawn too, so that both have one weight.
const SIGN_PATHS = {
  cash: 'M14.9 9.3c-.3-1.2-1.4-1.9-2.9-1.9-1.6 0-2.8.9-2.8 2.2 0 3.1 5.8 1.6 5.8 4.7 0 1.4-1.3 2.3-3 2.3-1.6 0-2.8-.8-3.1-2M12 5.5v1.9M12 16.6v1.9',
  bitcoin:
    'M8.3 7.5h4.6a2.15 2.15 0 0 1 0 4.3H9.6h3.8a2.35 2.35 0 0 1 0 4.7H8.3M9.6 7.5v9M10.4 5.6v1.9M13 5.6v1.9M10.4 16.5v1.9M13 16.5v1.9',
};

export interface BalanceBadgeProps {
  kind: keyof typeof SIGN_PATHS;
}

export const BalanceBadge = memo(function BalanceBadge({ kind }: BalanceBadgeProps): ReactElement {
  return (
    <Disc diameter={DIAMETER} backgroundColor={fixedColors[kind]}>
      <StrokeIcon
        path={SIGN_PATHS[kind]}
        size={DIAMETER}
        color={fixedColors.black}
        strokeWidth={1.6}
      />
    </Disc>
  );
});

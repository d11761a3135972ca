import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBreakpoints } from '../../components/useBreakpoints';

interface KeypadErrorProps {
  message: string;
  /** As in `Banner`. */
  emphasis?: string;
}

/** An error above the keypad, where a short screen has no room for a banner. */
export function KeypadError({ message, emphasis }: KeypadErrorProps): ReactNode {
  const { isShort } = useBreakpoints();
  useAnnouncement(isShort ? message : undefined);

  if (!isShort) return <Banner variant="danger" message={message} emphasis={emphasis} />;
  return (
    <Text role="alert" variant="caption" color="danger" align="center">
      {message}
    </Text>
  );
}

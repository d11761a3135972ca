import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBreakpoints } from '../../components/useBreakpoints';

/** An error above the keypad, where a short screen has no room for a banner. */
export function KeypadError({ message }: { message: string }): ReactNode {
  const { isShort } = useBreakpoints();
  useAnnouncement(isShort ? message : undefined);

  if (!isShort) return <Banner variant="danger" message={message} />;
  return (
    <Text role="alert" variant="caption" color="danger" align="center">
      {message}
    </Text>
  );
}

import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { SessionFailure } from '../../hooks/useSessionAction';

const FAILURE_TEXTS: Record<
  Exclude<SessionFailure, 'cancelled'>,
  { lead: string; message: string }
> = {
  failed: {
    lead: "Your phone couldn't confirm it's you.",
    message: 'Try again, or use its passcode.',
  },
  no_screen_lock: {
    lead: 'This phone has no screen lock.',
    message: "Set one in your phone's settings, then try again.",
  },
  seed_unreadable: {
    lead: "This phone can't read your wallet's keys.",
    message: 'No money has moved. Try again.',
  },
  wallet_exists: {
    lead: 'This phone already holds a wallet.',
    message: 'Close Twofold and open it again.',
  },
  storage_failed: {
    lead: "Twofold couldn't use this phone's storage.",
    message: 'No money has moved. Free up some space and try again.',
  },
};

/** Cancelling a prompt is the user's choice, so it shows nothing. */
export function SessionFailureBanner({ failure }: { failure?: SessionFailure }): ReactNode {
  if (!failure || failure === 'cancelled') return null;
  return <Banner variant="danger" {...FAILURE_TEXTS[failure]} />;
}

import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsConnected } from '../../contexts/DependenciesContext';

const PHONE_OFFLINE = {
  icon: 'wifi-off',
  lead: "You're offline.",
  message: 'Sending is paused until you reconnect.',
} as const;
const NETWORK_UNREACHABLE = {
  icon: 'cloud-off',
  lead: "Can't reach the wallet network.",
  message: "Sending is paused until it's back.",
} as const;

export function ConnectionBanner(): ReactNode {
  const notice = useIsConnected() ? NETWORK_UNREACHABLE : PHONE_OFFLINE;
  useAnnouncement(`${notice.lead} ${notice.message}`);
  return <Banner {...notice} />;
}

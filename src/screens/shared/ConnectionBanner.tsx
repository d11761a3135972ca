import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useIsConnected } from '../../contexts/DependenciesContext';

const PHONE_OFFLINE = {
  icon: 'wifi-off',
  lead: "You're offline.",
  condition: 'you reconnect',
} as const;

const NETWORK_UNREACHABLE = {
  icon: 'cloud-off',
  lead: "Can't reach the wallet network.",
  condition: "it's back",
} as const;

/** `pausedActivity` is the subject of "is paused", such as "Sending". */
type ConnectionBannerProps = { pausedActivity: string } | { message: string };

/** Names the cause of `useIsOffline`, and then its effect on the page. */
export function ConnectionBanner(props: ConnectionBannerProps): ReactNode {
  const { icon, lead, condition } = useIsConnected() ? NETWORK_UNREACHABLE : PHONE_OFFLINE;
  const message =
    'message' in props ? props.message : `${props.pausedActivity} is paused until ${condition}.`;

  return <Banner icon={icon} lead={lead} message={message} announced />;
}

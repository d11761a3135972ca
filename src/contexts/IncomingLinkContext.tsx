import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { createObservableStore, type ObservableStore } from '../services/observableStore';
import { useDependencies } from './DependenciesContext';

const IncomingLinkContext = createContext<ObservableStore<string | null> | null>(null);

/** Holds the latest incoming link until the unlocked tree takes it. */
export function IncomingLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const { links } = useDependencies().device;
  const [pendingUrl] = useState(() => createObservableStore<string | null>(null));

  useEffect(() => {
    void links.getInitialUrl().then((url) => pendingUrl.setValue(pendingUrl.getValue() ?? url));
    return links.subscribe(pendingUrl.setValue);
  }, [links, pendingUrl]);

  return <IncomingLinkContext value={pendingUrl}>{children}</IncomingLinkContext>;
}

/** Calls `onLink` once for each link, starting with the one queued while locked or `isPaused`. */
export function useIncomingLink(onLink: (url: string) => void, { isPaused = false } = {}): void {
  const pendingUrl = use(IncomingLinkContext);
  if (!pendingUrl) throw new Error('useIncomingLink was called outside IncomingLinkProvider');

  const takePendingUrl = useEffectEvent(() => {
    const url = pendingUrl.getValue();
    if (url === null) return;
    pendingUrl.setValue(null);
    onLink(url);
  });

  useEffect(() => {
    if (isPaused) return undefined;
    takePendingUrl();
    return pendingUrl.subscribe(() => takePendingUrl());
  }, [pendingUrl, isPaused]);
}

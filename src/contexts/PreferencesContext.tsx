import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import { useToast } from '../components/ToastProvider';
import type { Preferences, PreferencesStore } from '../services/session/preferences';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

function usePreferencesStore(): PreferencesStore {
  const store = use(PreferencesContext);
  if (!store) throw new Error('usePreferences was called outside PreferencesContext');
  return store;
}

export function usePreferences(): Preferences {
  const store = usePreferencesStore();
  return useSyncExternalStore(store.subscribe, store.getValue);
}

/** Returns a function that applies changes at once, and undoes them with a toast if saving fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const store = usePreferencesStore();
  const { showToast } = useToast();
  return useCallback(
    (changes) => {
      store.update(changes).catch(() => showToast("Couldn't save that. Try again.", 'danger'));
    },
    [store, showToast],
  );
}

import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '../constants/theme';
import { Toast, type ToastState } from './Toast';

const VISIBLE_DURATION_MS = 3500;

type ShowToast = (message: string, variant?: ToastState['variant']) => void;

interface OutletRegistry {
  toast: ToastState | null;
  activeOutletId: string | undefined;
  /** Returns the function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

interface ToastProviderProps {
  children: ReactNode;
}

// Two contexts, so that showing a toast does not re-render the callers of `useToast`.
const ShowToastContext = createContext<ShowToast | null>(null);
const OutletContext = createContext<OutletRegistry | null>(null);

function useToastState(): [ToastState | null, ShowToast] {
  const [toast, setToast] = useState<ToastState | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = toast.visible
      ? setTimeout(() => setToast({ ...toast, visible: false }), VISIBLE_DURATION_MS)
      : setTimeout(() => setToast(null), durationsMs.slide);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback<ShowToast>((message, variant = 'success') => {
    setToast({ message, variant, visible: true });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return [toast, showToast];
}

/** Shows the latest toast in the most recently mounted `ToastOutlet`, or else above `children`. */
export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, showToast] = useToastState();
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const [activeOutletId] = outletIds;

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [outletId, ...ids]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
  const registry = useMemo(
    () => ({ toast, activeOutletId, registerOutlet }),
    [toast, activeOutletId, registerOutlet],
  );

  return (
    <ShowToastContext value={showToast}>
      <OutletContext value={registry}>{children}</OutletContext>
      {toast && outletIds.length === 0 && <Toast {...toast} topInset={insets.top} />}
    </ShowToastContext>
  );
}

/** Hosts the toast inside a native modal, which covers everything that the provider renders. */
export function ToastOutlet(): ReactElement | null {
  const outletId = useId();
  const registry = use(OutletContext);
  if (!registry) throw new Error('ToastOutlet requires a ToastProvider ancestor');
  const { toast, activeOutletId, registerOutlet } = registry;

  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  return toast && activeOutletId === outletId ? <Toast {...toast} topInset={0} /> : null;
}

export function useToast(): { showToast: ShowToast } {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return { showToast };
}

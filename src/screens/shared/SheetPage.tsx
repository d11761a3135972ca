import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { Sheet } from '../../components/Sheet';
import { useCloseSheet } from '../../navigation/useSheetNavigation';

interface SheetPageProps extends ComponentProps<typeof Sheet> {
  /** Hides Back and Close during a request that must not be abandoned. */
  isBusy?: boolean;
}

/**
 * A `Sheet` with Close, and with Back unless it is the sheet's first page.
 * An explicit `onBack` or `onClose` replaces that default, and `undefined` hides the button.
 */
export function SheetPage({ isBusy = false, ...props }: SheetPageProps): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstPage = useNavigationState((state) => state.routes[0]?.key === route.key);
  const closeSheet = useCloseSheet();

  if (isBusy) return <Sheet {...props} onBack={undefined} onClose={undefined} />;

  return (
    <Sheet
      onBack={isFirstPage ? undefined : () => navigation.goBack()}
      onClose={closeSheet}
      {...props}
    />
  );
}

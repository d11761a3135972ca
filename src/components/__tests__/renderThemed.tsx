import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ThemeProvider } from '../ThemeProvider';
import { ToastProvider } from '../ToastProvider';

/** Resolves once the Reduce Motion setting has loaded. */
export function renderThemed(element: ReactElement, { fontScale = 1, colorScheme = 'light' } = {}) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <ThemeProvider colorScheme={colorScheme} fontScale={fontScale}>
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    );
  }
  return renderAsync(element, { wrapper: Providers });
}

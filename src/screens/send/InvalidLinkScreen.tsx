import type { ReactNode } from 'react';

import type { SheetScreenProps } from '../../navigation/routes';
import { INPUT_ERROR_MESSAGES } from '../shared/describePaymentError';
import { UnpayablePage } from './UnpayablePage';

export function InvalidLinkScreen({ route }: SheetScreenProps<'InvalidLink'>): ReactNode {
  return <UnpayablePage message={INPUT_ERROR_MESSAGES[route.params.errorCode]} />;
}

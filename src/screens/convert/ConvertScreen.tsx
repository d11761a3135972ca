import type { ReactNode } from 'react';

import { StatusSummary } from '../../components/StatusSummary';
import { useDependencies } from '../../contexts/DependenciesContext';
import type { SheetScreenProps } from '../../navigation/routes';
import { SheetPage } from '../shared/SheetPage';
import { ConvertForm } from './ConvertForm';

export function ConvertScreen({ route }: SheetScreenProps<'Convert'>): ReactNode {
  const { config } = useDependencies();
  if (config.orchestra) return <ConvertForm initialSource={route.params.from} />;

  return (
    <SheetPage title="Convert">
      <StatusSummary
        status="neutral"
        icon="repeat"
        title="Convert isn't available"
        message="This version of Twofold has no conversion service. You can still send and receive."
      />
    </SheetPage>
  );
}

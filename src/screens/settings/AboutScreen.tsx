import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useDependencies } from '../../contexts/DependenciesContext';
import { RiskNotice } from '../onboarding/RiskNotice';
import { SheetPage } from '../shared/SheetPage';
import { ContactedServices } from './ContactedServices';
import { TrustedParties } from './TrustedParties';

export function AboutScreen(): ReactNode {
  const { version, network } = useDependencies().config;

  return (
    <SheetPage title="About and risks" gap="xl">
      <CenteredContent gap="xs">
        <Logo />
        <Text variant="header">Twofold</Text>
        <Text variant="caption" color="textMuted" align="center">
          Version {version}
          {network === 'regtest' && ' · Test network'}
        </Text>
      </CenteredContent>
      <RiskNotice />
      <TrustedParties />
      <ContactedServices />
    </SheetPage>
  );
}

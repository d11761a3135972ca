import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { StatusSummary } from '../../components/StatusSummary';
import { Text } from '../../components/Text';
import { TextSpan } from '../../components/TextSpan';
import { spacing } from '../../constants/theme';
import { useLightningAddress } from '../../hooks/useLightningAddress';
import type { LightningAddress } from '../../services/addresses/lightningAddressService';
import { ShareableCode } from './ShareableCode';

function ClaimedAddress({ username, domain }: LightningAddress): ReactNode {
  const address = `${username}@${domain}`;
  return (
    // Without the scheme, a phone's camera app would offer to write an email.
    <ShareableCode label="Lightning address" text={address} qrValue={`lightning:${address}`}>
      <View style={styles.details}>
        <Text variant="header" weight="regular" color="textMuted" align="center">
          <TextSpan weight="bold" color="text">
            {username}
          </TextSpan>
          @{domain}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          Any Lightning wallet can pay this address. Payments arrive in Bitcoin.
        </Text>
      </View>
    </ShareableCode>
  );
}

export function LightningAddressPanel({ onClaim }: { onClaim: () => void }): ReactNode {
  const { data: address, isError, refetch } = useLightningAddress();

  if (address) return <ClaimedAddress {...address} />;
  if (address === null) {
    return (
      <>
        <StatusSummary
          status="neutral"
          icon="at-sign"
          title="Get paid by name"
          message="Claim a Lightning address that any Lightning wallet can pay, even while your phone is off. Payments arrive in Bitcoin."
        />
        <Button label="Claim address" variant="outline" onPress={onClaim} />
      </>
    );
  }
  return (
    <CenteredContent>
      {isError ? (
        <EmptyState
          icon="wifi-off"
          title="Can't look up your address"
          message="Check your connection. Your Spark address still works."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      ) : (
        <Spinner label="Looking up your Lightning address" />
      )}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', gap: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { spacing } from '../../constants/theme';
import type { LightningAddress } from '../../services/addresses/lightningAddressService';
import { ShareableCode } from './ShareableCode';

export function ClaimedAddress({ username, domain }: LightningAddress): ReactNode {
  const variant = useBreakpoints().isShort ? 'caption' : 'header';
  const address = `${username}@${domain}`;
  // Without the scheme, a phone's camera app would offer to write an email.
  const qrValue = `lightning:${address}`;

  return (
    <ShareableCode label="Lightning address" text={address} qrValue={qrValue}>
      <View style={styles.details}>
        {/* Two texts, so that a long address wraps at the @ and not inside the domain. */}
        <View accessible role="group" aria-label={address} style={styles.address}>
          <Text variant={variant} weight="bold" align="center" style={styles.addressPart}>
            {username}
          </Text>
          <Text variant={variant} weight="regular" color="textMuted" style={styles.addressPart}>
            @{domain}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          Any Lightning wallet can pay this address. For Digital Cash, choose Spark.
        </Text>
      </View>
    </ShareableCode>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', gap: spacing.xs },
  address: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  addressPart: { maxWidth: '100%' },
});

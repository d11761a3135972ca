import { useEffect, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { playHaptic } from '../../components/haptics';
import { InfoRow } from '../../components/InfoRow';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from '../../domain/address/username';
import { useLightningAddress } from '../../hooks/useLightningAddress';
import type { SheetScreenProps } from '../../navigation/routes';
import { RetryBanner } from '../shared/RetryBanner';
import { SheetPage } from '../shared/SheetPage';
import { useClaimForm, type ClaimStatus } from './useClaimForm';
import { UsernameSuggestions } from './UsernameSuggestions';

const FAILURE_MESSAGES: Partial<Record<ClaimStatus, string>> = {
  unreachable: "Can't reach Twofold's server. Check your connection.",
  rate_limited: 'Too many attempts. Wait a minute.',
};

function getHint(status: ClaimStatus, username: string): string {
  if (status === 'available') return `${username} is available.`;
  if (status === 'unknown') return 'Checking…';
  return `Use ${MIN_USERNAME_LENGTH} to ${MAX_USERNAME_LENGTH} letters, digits, dots or underscores.`;
}

export function ClaimAddressScreen({ navigation }: SheetScreenProps<'ClaimAddress'>): ReactNode {
  const { showToast } = useToast();
  const claimedUsername = useLightningAddress().data?.username;
  const { status, username, ...form } = useClaimForm();
  const isAvailable = status === 'available';
  const hint = getHint(status, username);
  const failureMessage = FAILURE_MESSAGES[status];
  useAnnouncement(isAvailable ? hint : undefined);

  useEffect(() => {
    if (claimedUsername === undefined) return;
    playHaptic('success');
    showToast(`${claimedUsername} is yours`, 'success');
    navigation.popTo('Receive');
  }, [claimedUsername, navigation, showToast]);

  return (
    <SheetPage
      title="Claim address"
      layout="form"
      footer={
        <Button
          label="Claim"
          disabled={!isAvailable}
          busy={form.isClaiming}
          onPress={form.submitClaim}
        />
      }
    >
      <TextField
        label="Choose a name"
        placeholder="your.name"
        value={form.text}
        onChangeText={form.changeText}
        error={status === 'taken' ? 'Taken. Try adding digits.' : form.validationError}
        hint={hint}
        hintColor={isAvailable ? 'success' : 'textMuted'}
        readOnly={form.isClaiming}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        returnKeyType="done"
      />
      {status === 'taken' && (
        <UsernameSuggestions takenUsername={username} onSelect={form.changeText} />
      )}
      {failureMessage !== undefined && (
        <RetryBanner message={failureMessage} onRetry={form.retryRequest} />
      )}
      <Group>
        <InfoRow
          icon="lock"
          title="It's permanent"
          message="A wallet has one name. You can't change it later."
        />
        <InfoRow
          icon="eye"
          title="It's public"
          message="It starts your Lightning address, so anyone who pays you sees it."
        />
      </Group>
    </SheetPage>
  );
}

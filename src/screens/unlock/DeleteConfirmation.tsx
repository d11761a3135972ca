import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { Screen } from '../../components/Screen';
import type { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TextSpan } from '../../components/TextSpan';
import { useBreakpoints } from '../../components/useBreakpoints';

const CONFIRMATION_WORD = 'DELETE';

const RISK_BANNERS = {
  not_backed_up: {
    lead: 'This wallet was never backed up.',
    message: 'Any money in it will be lost for good.',
  },
  holds_money: {
    lead: 'This wallet still holds money.',
    message: 'Without its recovery phrase, that money is lost.',
  },
  may_hold_money: {
    lead: 'This wallet may still hold money.',
    message: 'Without its recovery phrase, that money is lost.',
  },
  pending_payment: {
    variant: 'warning',
    lead: 'A payment is still pending.',
    message: "Deleting the wallet won't stop it. Wait until it finishes.",
  },
  has_address: {
    variant: 'warning',
    lead: 'Its Lightning address stays active.',
    message: 'Payments to it will still go to this wallet, and no other wallet can claim the name.',
  },
} as const;

export type DeletionRisk = keyof typeof RISK_BANNERS;

interface DeleteConfirmationProps {
  Page: typeof Screen | typeof Sheet;
  title: string;
  /** Says why the wallet is about to be deleted, if the user did not ask for that directly. */
  reason?: string;
  risks: readonly DeletionRisk[];
  /** Shown above the button. */
  notice?: ReactNode;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onBack?: () => void;
  onClose?: () => void;
}

/** On a short phone the risks share one banner, which leaves room for the field. */
function RiskBanners({ risks }: { risks: readonly DeletionRisk[] }): ReactNode {
  const { isShort } = useBreakpoints();
  if (isShort && risks.length > 0) {
    const lead = risks.map((risk) => RISK_BANNERS[risk].lead).join(' ');
    return <Banner variant="danger" icon="alert-triangle" lead={lead} />;
  }
  return risks.map((risk) => (
    <Banner key={risk} variant="danger" icon="alert-triangle" {...RISK_BANNERS[risk]} />
  ));
}

/** The page that precedes every erasure of a seed. */
export function DeleteConfirmation({
  Page,
  reason,
  risks,
  notice,
  confirmLabel,
  isBusy,
  onConfirm,
  ...pageProps
}: DeleteConfirmationProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Page
      {...pageProps}
      layout="form"
      footer={
        <>
          {notice}
          <Button
            label={confirmLabel}
            variant="danger"
            disabled={!isConfirmed}
            busy={isBusy}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text variant="caption" color="textMuted">
        {reason !== undefined && <TextSpan weight="bold" color="text">{`${reason} `}</TextSpan>}
        This erases the wallet on this phone, with its Favourites and notes. Only its recovery
        phrase can bring the money back.
      </Text>
      <RiskBanners risks={risks} />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Page>
  );
}

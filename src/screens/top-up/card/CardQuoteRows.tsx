import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '../../../components/DetailRow';
import { Group } from '../../../components/Group';
import { useBreakpoints } from '../../../components/useBreakpoints';
import type { CardQuote } from '../../../domain/top-up/cardPurchase';
import { useTopUpFormat } from '../useTopUpFormat';

/** An undefined `quote` renders placeholders. */
export function CardQuoteRows({ quote }: { quote: CardQuote | undefined }): ReactNode {
  const { formatDollars } = useTopUpFormat();
  const { isShort } = useBreakpoints();
  const Container = isShort ? View : Group;
  const size = isShort ? 'small' : 'medium';

  return (
    <Container>
      <DetailRow size={size} label="Provider fee" value={quote && formatDollars(quote.feeCents)} />
      <DetailRow
        size={size}
        label="Charged to card"
        value={quote && formatDollars(quote.totalCents)}
        bold
      />
    </Container>
  );
}

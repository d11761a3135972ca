import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { CenteredContent } from './CenteredContent';
import { joinLabels } from './joinLabels';
import { StatusDisc, type StatusDiscProps } from './StatusDisc';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBreakpoints } from './useBreakpoints';

/** Fits "2,100,000,000 sats" on one line of a 320 px screen at the maximum font scale. */
const NARROW_TITLE_SCALE = 0.82;

export interface StatusSummaryProps extends StatusDiscProps {
  title: string;
  message?: string;
}

function joinAmountAndUnit(text: string): string {
  return text.replace(/(\d) (sats?|BTC)\b/, '$1\u00A0$2');
}

/** The centre of a result page. Announces its text whenever that changes. */
export function StatusSummary({ title, message, ...discProps }: StatusSummaryProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  useAnnouncement(joinLabels(title, message));

  return (
    <CenteredContent>
      <StatusDisc {...discProps} />
      <Text
        role="heading"
        variant="title"
        scale={isNarrow ? NARROW_TITLE_SCALE : 1}
        align="center"
        style={styles.title}
      >
        {joinAmountAndUnit(title)}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', marginTop: spacing.md },
  message: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
});

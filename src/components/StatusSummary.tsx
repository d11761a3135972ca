import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { CenteredContent } from './CenteredContent';
import { joinLabels } from './joinLabels';
import { StatusDisc, type StatusDiscProps } from './StatusDisc';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StatusSummaryProps extends StatusDiscProps {
  title: string;
  message?: string;
}

/** The centre of a result page. Announces its text whenever that changes. */
export function StatusSummary({ title, message, ...discProps }: StatusSummaryProps): ReactElement {
  useAnnouncement(joinLabels(title, message));

  return (
    <CenteredContent>
      <StatusDisc {...discProps} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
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

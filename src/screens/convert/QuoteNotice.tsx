import { useEffect, type ReactNode } from 'react';

import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBreakpoints } from '../../components/useBreakpoints';

const TEXT_PROPS = {
  neutral: { color: 'textMuted' },
  warning: { color: 'warning', weight: 'bold' },
} as const;

interface QuoteNoticeProps {
  message: string;
  variant: keyof typeof TEXT_PROPS;
}

/** A line under the quote, or a toast on a short screen, which has no room for that line. */
export function QuoteNotice({ message, variant }: QuoteNoticeProps): ReactNode {
  const { isShort } = useBreakpoints();
  const { showToast } = useToast();

  useAnnouncement(isShort ? undefined : message);
  useEffect(() => {
    if (isShort) showToast(message, 'neutral');
  }, [isShort, message, showToast]);

  if (isShort) return null;
  return (
    <Text variant="caption" align="center" {...TEXT_PROPS[variant]}>
      {message}
    </Text>
  );
}

import { useState, type ReactNode } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { sanitizeText } from '../../domain/text/sanitizeText';

const PREVIEW_LENGTH = 40;

/** The payee's own words. A long memo starts collapsed, so that it cannot push the total away. */
export function MemoRow({ memo }: { memo: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || memo.length <= PREVIEW_LENGTH) return <DetailRow label="For" value={memo} />;
  return (
    <DetailRow
      label="For"
      value={`${sanitizeText(memo, PREVIEW_LENGTH)}…`}
      onPress={() => setIsExpanded(true)}
    />
  );
}

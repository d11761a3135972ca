import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { QrCode } from '../../components/QrCode';
import { useBreakpoints } from '../../components/useBreakpoints';
import { useCopyText } from '../../hooks/useCopyText';
import { CopyShareRow } from '../shared/CopyShareRow';

interface ShareableCodeProps {
  label: string;
  /** What is copied and shared. */
  text: string;
  qrValue: string;
  /** The details of the code. On a short screen they follow the buttons, which stay in view. */
  children: ReactNode;
}

export function ShareableCode({ label, text, qrValue, children }: ShareableCodeProps): ReactNode {
  const { isShort } = useBreakpoints();
  const copyText = useCopyText();

  return (
    <CenteredContent gap={isShort ? 'sm' : 'lg'}>
      <QrCode
        value={qrValue}
        label={`${label} QR code`}
        size={isShort ? 'medium' : 'large'}
        onPress={() => copyText(text, label)}
      />
      {!isShort && children}
      <CopyShareRow text={text} label={label} />
      {isShort && children}
    </CenteredContent>
  );
}

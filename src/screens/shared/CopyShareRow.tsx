import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useToast } from '../../components/ToastProvider';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useCopyText } from '../../hooks/useCopyText';

interface CopyShareRowProps {
  text: string;
  /** Names `text` at the start of the toast, as in "Invoice copied". */
  label: string;
}

export function CopyShareRow({ text, label }: CopyShareRowProps): ReactNode {
  const { sharing } = useDependencies().device;
  const { showToast } = useToast();
  const copyText = useCopyText();

  function shareText(): void {
    sharing.shareText(text).catch(() => showToast("Couldn't share. Copy it instead.", 'danger'));
  }

  return (
    <ChipRow>
      <Chip label="Copy" icon="copy" size="medium" onPress={() => copyText(text, label)} />
      <Chip label="Share" icon="share" size="medium" onPress={shareText} />
    </ChipRow>
  );
}

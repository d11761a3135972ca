import { useToast } from '../components/ToastProvider';
import { useDependencies } from '../contexts/DependenciesContext';

/** Returns a function that copies `text`. `label` starts the toast, as in "Invoice copied". */
export function useCopyText(): (text: string, label: string) => void {
  const { clipboard } = useDependencies().device;
  const { showToast } = useToast();

  return (text, label) => {
    clipboard.writeText(text).then(
      () => showToast(`${label} copied`, 'success'),
      () => showToast("Couldn't copy. Try again.", 'danger'),
    );
  };
}

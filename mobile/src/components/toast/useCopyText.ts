import { usePlatform } from '../../platform/PlatformContext';
import { useShowToast } from './ToastProvider';

/** Returns a function that copies `text` to the clipboard and shows `successMessage`. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { clipboard, haptics } = usePlatform();
  const showToast = useShowToast();
  return (text, successMessage) => {
    clipboard.writeText(text);
    haptics.triggerFeedback('success');
    showToast({ message: successMessage });
  };
}

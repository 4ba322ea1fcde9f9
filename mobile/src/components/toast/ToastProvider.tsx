import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Returns a function that hides `toast` early, if it is still the current one. */
type ShowToast = (toast: Toast | null) => () => void;

const MESSAGE_TIMEOUT_MS = 5_000;
const ACTION_TIMEOUT_MS = 10_000;

export const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the current toast. The focused `Screen` draws it, so that it also shows above a modal. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((nextToast) => {
    setToast(nextToast);
    return () => setToast((currentToast) => (currentToast === nextToast ? null : currentToast));
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const { message, action } = toast;
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} is available.` : message,
    );
    const timer = setTimeout(() => setToast(null), action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** Returns a stable function that replaces the current toast; null hides it. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) {
    throw new Error('useShowToast must be called below a ToastProvider');
  }
  return showToast;
}

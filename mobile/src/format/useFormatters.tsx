import { dequal } from 'dequal';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform/PlatformContext';
import { createFormatters, type Formatters } from './create-formatters';

const FormattersContext = createContext<Formatters | null>(null);

/** Reads the regional settings again whenever the app returns from the background. */
export function FormattersProvider({ children }: { children: ReactNode }): ReactElement {
  const { device } = usePlatform();
  const [settings, setSettings] = useState(() => device.getRegionalSettings());
  const formatters = useMemo(() => createFormatters(settings), [settings]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const currentSettings = device.getRegionalSettings();
      setSettings((previous) => (dequal(previous, currentSettings) ? previous : currentSettings));
    });
    return () => subscription.remove();
  }, [device]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns formatters for the device's region. Their identity changes only with the region. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters must be called below a FormattersProvider');
  }
  return formatters;
}

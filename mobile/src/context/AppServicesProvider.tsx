import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { AppServices } from './app-services';
import { AppServicesContext } from './AppServicesContext';

export interface AppServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Provides `services`, and keeps the session open and the reminders current while it is mounted. */
export function AppServicesProvider({
  services,
  children,
}: AppServicesProviderProps): ReactElement {
  const { session, reminders } = services;
  useEffect(() => reminders.startScheduling(), [reminders]);
  useEffect(() => {
    session.restoreSession();
    return () => {
      session.suspendSession();
    };
  }, [session]);

  return <AppServicesContext.Provider value={services}>{children}</AppServicesContext.Provider>;
}

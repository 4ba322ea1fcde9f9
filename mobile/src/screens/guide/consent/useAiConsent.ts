import { useSettings, useUser, useUserData } from '../../../hooks/session-hooks';

interface AiConsent {
  hasConsent: boolean;
  /** Withdrawing also cancels the requests that are under way. */
  setConsent: (hasConsent: boolean) => void;
}

export function useAiConsent(): AiConsent {
  const { id: userId } = useUser();
  const { conversations } = useUserData();
  const { aiConsentUserIds, setAiConsent } = useSettings();

  function setConsent(hasConsent: boolean): void {
    setAiConsent(userId, hasConsent);
    if (!hasConsent) {
      conversations.cancelTasks();
    }
  }

  return { hasConsent: aiConsentUserIds.includes(userId), setConsent };
}

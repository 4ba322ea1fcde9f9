import type { PermissionStatus } from '../../../mobile/src/platform/schedule-services';
import { showDialog } from './dialogs';
import { createElement } from './dom';

type PermissionName = 'notifications' | 'calendar';

const PROMPT_TITLES: Record<PermissionName, string> = {
  notifications: 'Allow Day By Day to send you notifications?',
  calendar: 'Allow Day By Day to access your calendar?',
};

export function getPermission(name: PermissionName): PermissionStatus {
  const status = localStorage.getItem(`permission.${name}`);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

function setPermission(name: PermissionName, status: string): void {
  localStorage.setItem(`permission.${name}`, status);
}

/** Prompts only once, as a phone does. */
export async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if (getPermission(name) === 'undetermined') {
    const answer = await showDialog({
      title: PROMPT_TITLES[name],
      actions: [{ label: 'Allow', value: 'granted' }],
      cancelLabel: 'Deny',
    });
    setPermission(name, answer ?? 'denied');
  }
  return getPermission(name);
}

function createPermissionField(name: PermissionName, label: string): HTMLElement {
  const select = createElement(
    'select',
    { ariaLabel: label },
    new Option('Ask next time', 'undetermined'),
    new Option('Allowed', 'granted'),
    new Option('Denied', 'denied'),
  );
  select.value = getPermission(name);
  select.addEventListener('change', () => setPermission(name, select.value));
  return createElement('label', {}, label, select);
}

export async function openAppSettings(): Promise<void> {
  await showDialog({ title: 'System settings', actions: [], cancelLabel: 'Back to the app' }, [
    createPermissionField('notifications', 'Notifications'),
    createPermissionField('calendar', 'Calendar'),
  ]);
  // AppState reports this event as the return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

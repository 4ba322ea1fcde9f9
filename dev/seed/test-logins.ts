export const TEST_PASSWORD = 'pastel-de-nata';

export const TEST_LOGINS = [
  { role: 'owner', email: 'owner@daybyday.example', displayName: 'Alex' },
  { role: 'editor', email: 'editor@daybyday.example', displayName: 'Sam' },
  { role: 'viewer', email: 'viewer@daybyday.example', displayName: 'Robin' },
] as const;

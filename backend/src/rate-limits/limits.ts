import type { RateLimit } from './rate-limits.service.ts';

/** Per email address. A successful sign-in or password reset clears the count. */
export const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in', maxAttempts: 10, windowMinutes: 15 };

/** Per email address. */
export const RESET_REQUEST_LIMIT: RateLimit = {
  name: 'reset-request',
  maxAttempts: 5,
  windowMinutes: 60,
};

/** Per email address. */
export const RESET_CONFIRM_LIMIT: RateLimit = {
  name: 'reset-confirm',
  maxAttempts: 10,
  windowMinutes: 15,
};

/** Per inviter, resends included. */
export const INVITE_LIMIT: RateLimit = { name: 'invite', maxAttempts: 60, windowMinutes: 24 * 60 };

/** Per pair of inviter and recipient, resends included. */
export const INVITE_RECIPIENT_LIMIT: RateLimit = {
  name: 'invite-recipient',
  maxAttempts: 10,
  windowMinutes: 60,
};

/** Per user. */
export const REDEEM_LIMIT: RateLimit = { name: 'redeem', maxAttempts: 10, windowMinutes: 15 };

import type { RateLimit } from './rate-limits.service.ts';

/** Per pair of email address and client network. An address's known phones count as one network. */
export const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in', maxAttempts: 10, windowMinutes: 15 };

/** Per email address, for all unknown phones together. One network cannot exhaust it. */
export const UNKNOWN_DEVICE_LIMIT: RateLimit = {
  name: 'unknown-device',
  maxAttempts: 100,
  windowMinutes: 60,
};

/** Per email address. A code outlasts the window, so an address at the limit holds a valid one. */
export const RESET_MAIL_LIMIT: RateLimit = {
  name: 'reset-mail',
  maxAttempts: 5,
  windowMinutes: 45,
};

/** Per user, for the current password that a change of password or address asks for. */
export const PASSWORD_CHECK_LIMIT: RateLimit = {
  name: 'password-check',
  maxAttempts: 10,
  windowMinutes: 15,
};

/** Per user. */
export const EMAIL_CODE_SENDER_LIMIT: RateLimit = {
  name: 'email-code-sender',
  maxAttempts: 10,
  windowMinutes: 24 * 60,
};

/** Per email address. */
export const EMAIL_CODE_RECIPIENT_LIMIT: RateLimit = {
  name: 'email-code-recipient',
  maxAttempts: 5,
  windowMinutes: 60,
};

/** Per user. */
export const EMAIL_CONFIRM_LIMIT: RateLimit = {
  name: 'email-confirm',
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

/** Per user, for the links that they create in all trips. */
export const LINK_LIMIT: RateLimit = { name: 'link', maxAttempts: 60, windowMinutes: 60 };

/** Per user. */
export const REDEEM_LIMIT: RateLimit = { name: 'redeem', maxAttempts: 10, windowMinutes: 15 };

/** Per user. */
export const ARCHIVE_LIMIT: RateLimit = { name: 'archive', maxAttempts: 5, windowMinutes: 15 };

/** Per user, for comments and photos. Each report sends the operator an email. */
export const REPORT_LIMIT: RateLimit = { name: 'report', maxAttempts: 30, windowMinutes: 60 };

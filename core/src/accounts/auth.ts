import { z } from 'zod';
import type { GuideResponse } from '../proposals/index.ts';
import {
  createTextSchema,
  idSchema,
  type TripPullResponse,
  attachInputError,
} from '../schemas/index.ts';
import type { ExportedTrip } from './export-trip.ts';

export const AUTH_PROVIDERS = ['apple', 'google', 'email'] as const;
export type AuthProvider = (typeof AUTH_PROVIDERS)[number];

/** `disowned`: the address's holder has said that the account is not theirs. */
export const EMAIL_STATUSES = ['confirmed', 'unconfirmed', 'disowned'] as const;

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 60;

export interface User {
  id: string;
  email: string;
  /** Absent from a user that version 1 stored, which counts as `confirmed`. */
  emailStatus?: (typeof EMAIL_STATUSES)[number];
  displayName: string;
  provider: AuthProvider;
  createdAt: string;
}

export interface AuthResponse {
  accessToken: string;
  refreshToken: string;
  user: User;
}

/** `GET /users/me/export`. */
export interface AccountExport {
  user: User;
  trips: TripPullResponse[];
  /** What the user wrote in the trips that they have left. */
  formerTrips: ExportedTrip[];
  guideMessages: GuideResponse[];
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .refine(
    (email) => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    attachInputError({ code: 'invalid_email' }),
  );

const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** An emailed code, or a message with an invite link. Case, spaces and hyphens are ignored. */
export const codeSchema = z
  .string()
  .max(2_000, { abort: true })
  .overwrite((code) =>
    (/(?:[?&]code=|\/join\/)([\w-]+)/i.exec(code)?.[1] ?? code)
      .normalize('NFKC')
      .replace(/[^a-z\d]/gi, '')
      .toUpperCase(),
  )
  .refine((code) => code !== '', attachInputError({ code: 'invalid_emailed_code' }));

const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);
const tokenSchema = createTextSchema(8_192).min(1);

export const MAX_EARLIER_ACCESS_TOKENS = 5;
/** From this phone's sign-ins that the server ended. One may prove an account that a restore lost. */
const earlierAccessTokens = z
  .array(z.unknown())
  .max(MAX_EARLIER_ACCESS_TOKENS)
  .pipe(z.array(tokenSchema))
  .optional();
/** A random id of the app's installation. Phones that have signed in before get their own attempts. */
const deviceIdSchema = idSchema.optional();

/** `POST /auth/email`. A missing or empty `displayName` is taken from the address. */
export const emailAuthSchema = z.object({
  mode: z.enum(['signIn', 'signUp']),
  email: emailSchema,
  password: passwordSchema,
  displayName: displayNameSchema.optional(),
  deviceId: deviceIdSchema,
  earlierAccessTokens,
});
export type EmailAuthRequest = z.infer<typeof emailAuthSchema>;

/** `POST /auth/apple`. `nonce` is the raw value; the token holds its SHA-256 hex digest. */
export const appleAuthSchema = z.object({
  identityToken: tokenSchema,
  authorizationCode: tokenSchema,
  nonce: tokenSchema,
  displayName: displayNameSchema.optional(),
  earlierAccessTokens,
});
export type AppleAuthRequest = z.infer<typeof appleAuthSchema>;

/** `POST /auth/google`. */
export const googleAuthSchema = z.object({ identityToken: tokenSchema, earlierAccessTokens });
export type GoogleAuthRequest = z.infer<typeof googleAuthSchema>;

/** `POST /auth/refresh` and `POST /auth/sign-out`. */
export const refreshTokenSchema = z.object({ refreshToken: tokenSchema });
export type RefreshTokenRequest = z.infer<typeof refreshTokenSchema>;

/** `POST /auth/password-reset/request`. */
export const resetCodeRequestSchema = z.object({ email: emailSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

/** `POST /auth/password-reset/confirm`, which signs the user in. */
export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: passwordSchema,
  deviceId: deviceIdSchema,
});
export type PasswordResetRequest = z.infer<typeof passwordResetSchema>;

/** `PATCH /users/me`. */
export const userUpdateSchema = z.object({
  displayName: displayNameSchema.refine(
    (name) => name !== '',
    attachInputError({ code: 'display_name_required' }),
  ),
});
export type UserUpdateRequest = z.infer<typeof userUpdateSchema>;

/** `PUT /users/me/password`. */
export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: passwordSchema,
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeSchema>;

/** `POST /users/me/email`, which sends a code to `email`. */
export const emailChangeSchema = z.object({ email: emailSchema, password: passwordSchema });
export type EmailChangeRequest = z.infer<typeof emailChangeSchema>;

/** `POST /users/me/email/confirm`. */
export const emailConfirmationSchema = z.object({ code: codeSchema });
export type EmailConfirmationRequest = z.infer<typeof emailConfirmationSchema>;

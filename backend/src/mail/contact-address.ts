import parseAddresses from 'nodemailer/lib/addressparser';
import type { AppConfig } from '../config/app-config.ts';

/** Returns the email address at which users and reports reach the operator. */
export function getContactAddress({ CONTACT_EMAIL, MAIL_FROM }: AppConfig): string {
  return CONTACT_EMAIL ?? parseAddresses(MAIL_FROM, { flatten: true })[0].address;
}

import { describe, expect, it } from 'vitest';
import { parseConfig } from './app-config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/trips',
  JWT_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://api.example.com',
  MEDIA_DIRECTORY: '/var/media',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
};

describe('parseConfig', () => {
  it('has no default secret', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, JWT_SECRET: '' })).toThrow(
      'JWT_SECRET: is required',
    );
  });

  it('refuses a short secret', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, JWT_SECRET: 'short' })).toThrow('JWT_SECRET');
  });

  it('refuses a contact that is not an address', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, CONTACT_EMAIL: 'Support' })).toThrow(
      'CONTACT_EMAIL',
    );
  });

  it('uses the default for an empty value', () => {
    expect(parseConfig({ ...ENVIRONMENT, PORT: ' ' }).PORT).toBe(3001);
  });

  it('splits a list and ignores spaces around its items', () => {
    expect(parseConfig({ ...ENVIRONMENT, GOOGLE_CLIENT_IDS: 'a, b,' }).GOOGLE_CLIENT_IDS).toEqual([
      'a',
      'b',
    ]);
  });
});

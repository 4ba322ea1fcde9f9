import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { applePrivateKeySchema, checkAppleConfig } from './apple-config.ts';

describe('applePrivateKeySchema', () => {
  it('reads a key whose line breaks are escaped', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

    expect(applePrivateKeySchema.parse(pem.replaceAll('\n', '\\n'))).toBe(pem.trim());
  });

  it('rejects a file name', () => {
    expect(() => applePrivateKeySchema.parse('AuthKey.p8')).toThrow('the text of the .p8 file');
  });
});

describe('checkAppleConfig', () => {
  const schema = z.looseObject({}).superRefine(checkAppleConfig);

  it.each([
    ['APPLE_PRIVATE_KEY', 'APPLE_BUNDLE_ID'],
    ['APPLE_REDIRECT_URI', 'APPLE_SERVICES_ID'],
  ])('requires %s with %s', (requiredName, clientName) => {
    expect(() => schema.parse({ [clientName]: 'com.example.app' })).toThrow(requiredName);
  });
});

import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const CREDENTIAL_NAMES = [
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
  'APPLE_TOKEN_ENCRYPTION_SECRET',
];

const REQUIRED_NAMES_BY_CLIENT = {
  APPLE_BUNDLE_ID: CREDENTIAL_NAMES,
  APPLE_SERVICES_ID: [...CREDENTIAL_NAMES, 'APPLE_REDIRECT_URI'],
};

function isEllipticCurveKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

/** The text of Apple's .p8 file. Its line breaks may be written as `\n`. */
export const applePrivateKeySchema = z
  .string()
  .overwrite((pem) => pem.replaceAll('\\n', '\n').trim())
  .refine(isEllipticCurveKey, 'must be the text of the .p8 file');

/** Reports a partial Apple configuration at start-up, before it can fail a sign-in. */
export function checkAppleConfig(config: Record<string, unknown>, context: z.RefinementCtx): void {
  for (const [clientName, requiredNames] of Object.entries(REQUIRED_NAMES_BY_CLIENT)) {
    const missingNames = config[clientName] ? requiredNames.filter((name) => !config[name]) : [];
    for (const name of missingNames) {
      context.addIssue({ code: 'custom', path: [name], message: `is required with ${clientName}` });
    }
  }
}

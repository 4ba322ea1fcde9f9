import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiException } from '../../common/api-exception.ts';

export const PROVIDER_TIMEOUT_MS = 5_000;
const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  // Apple omits the address for some school and work accounts.
  email: z.string().toLowerCase().optional(),
  name: z.string().optional(),
  nonce: z.string().optional(),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

export interface IdentityProviderSettings {
  providerName: string;
  keysUrl: string;
  issuers: string[];
  /** The accepted audiences. Empty if the provider is not configured. */
  clientIds: string[];
}

/** Returns the published key for a token. A failure to fetch the keys becomes a 503. */
function createKeyResolver({ providerName, keysUrl }: IdentityProviderSettings): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  return (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isUnknownKey
        ? error
        : new ApiException(
            'provider_unavailable',
            `${providerName}'s signing keys could not be fetched`,
            error,
          );
    });
}

export class IdentityTokenVerifier {
  private readonly resolveKey: JWTVerifyGetKey;

  constructor(private readonly settings: IdentityProviderSettings) {
    this.resolveKey = createKeyResolver(settings);
  }

  /** Checks the signature, issuer, audience and expiry. Throws 401, or 503 if it cannot check. */
  async verifyToken(identityToken: string): Promise<IdentityClaims> {
    const { providerName, issuers, clientIds } = this.settings;
    if (clientIds.length === 0) {
      throw new ApiException(
        'provider_unavailable',
        `${providerName} sign-in is not configured on this server`,
      );
    }
    try {
      const { payload } = await jwtVerify(identityToken, this.resolveKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: clientIds,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (error instanceof errors.JOSEError || error instanceof z.ZodError) {
        throw new ApiException('invalid_credentials', `identityToken is invalid: ${error.message}`);
      }
      throw error;
    }
  }
}

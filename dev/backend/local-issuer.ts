import type { IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';
import {
  createJsonResponse,
  startLocalHttpServer,
  type LocalResponse,
} from './local-http-server.ts';
import { AppleTokenEndpoints } from './local-issuer-apple.ts';
import {
  IdentityTokenSigner,
  LOCAL_CLIENT_IDS,
  type IdentityTokenRequest,
} from './local-issuer-tokens.ts';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
};

export interface IssuedCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface LocalIssuer {
  url: string;
  /** The backend settings that make it trust this issuer. */
  environment: Record<string, string>;
  apple: Pick<AppleTokenEndpoints, 'issuedTokens' | 'revokedTokens'>;
  /** While this is false, every request is answered with 503. */
  isAvailable: boolean;
  /** Does what a provider's sign-in sheet does. It is also served as `POST /identity-tokens`. */
  issueCredential(request: IdentityTokenRequest): Promise<IssuedCredential>;
  stopIssuer(): Promise<void>;
}

/** Starts a stand-in for Apple's and Google's identity services, on a free port. */
export async function startLocalIssuer({ host = '127.0.0.1' } = {}): Promise<LocalIssuer> {
  const signer = new IdentityTokenSigner();
  const apple = new AppleTokenEndpoints();

  async function issueCredential(request: IdentityTokenRequest): Promise<IssuedCredential> {
    const identityToken = await signer.signToken(url, request);
    return { identityToken, authorizationCode: apple.createAuthorizationCode(identityToken) };
  }

  async function handleAppleRequest(
    request: IncomingMessage,
    handleForm: (form: URLSearchParams) => LocalResponse,
  ): Promise<LocalResponse> {
    const form = new URLSearchParams(await text(request));
    return (await apple.isClientAuthenticated(form, `${url}/apple`))
      ? handleForm(form)
      : createJsonResponse({ error: 'invalid_client' }, 400);
  }

  async function routeRequest(request: IncomingMessage): Promise<LocalResponse> {
    switch (`${request.method} ${request.url}`) {
      case 'GET /apple/auth/keys':
      case 'GET /google/certs':
        return createJsonResponse(signer.getKeySet());
      case 'POST /apple/auth/token':
        return handleAppleRequest(request, (form) => apple.exchangeCode(form));
      case 'POST /apple/auth/revoke':
        return handleAppleRequest(request, (form) => apple.revokeToken(form));
      case 'OPTIONS /identity-tokens':
        return { statusCode: 204 };
      case 'POST /identity-tokens':
        return createJsonResponse(
          await issueCredential((await json(request)) as IdentityTokenRequest),
        );
      default:
        return { statusCode: 404 };
    }
  }

  const { url, stopServer } = await startLocalHttpServer(host, 0, async (request) => {
    const response = issuer.isAvailable ? await routeRequest(request) : { statusCode: 503 };
    return { ...response, headers: { ...response.headers, ...CORS_HEADERS } };
  });
  const issuer: LocalIssuer = {
    url,
    environment: {
      ...apple.getClientEnvironment(),
      APPLE_ISSUER_URL: `${url}/apple`,
      GOOGLE_ISSUER_URL: `${url}/google`,
      GOOGLE_KEYS_URL: `${url}/google/certs`,
      GOOGLE_CLIENT_IDS: LOCAL_CLIENT_IDS.google,
    },
    apple,
    isAvailable: true,
    issueCredential,
    stopIssuer: stopServer,
  };
  return issuer;
}

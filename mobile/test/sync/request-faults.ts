import { createNetworkError, createResponse, getRoute } from '../fake-http-server';
import type { RequestInterceptor } from './test-phone';

export const DROP_REQUEST: RequestInterceptor = (config) =>
  Promise.reject(createNetworkError(config));

export const DROP_RESPONSE: RequestInterceptor = async (config, forwardRequest) => {
  await Promise.allSettled([forwardRequest(config)]);
  throw createNetworkError(config);
};

export function respondWith(status: number, text: string): RequestInterceptor {
  return (config) => createResponse(config, status, text);
}

/** Applies `interceptor` to the requests for `route`, such as `POST /sync`, and forwards the rest. */
export function interceptRoute(route: string, interceptor: RequestInterceptor): RequestInterceptor {
  return (config, forwardRequest) =>
    getRoute(config) === route ? interceptor(config, forwardRequest) : forwardRequest(config);
}

/** The backend answers at once, and the phone gets the responses after `releaseResponses`. */
export function createResponseDelay() {
  let releaseResponses = () => {};
  const release = new Promise<void>((resolve) => {
    releaseResponses = resolve;
  });
  const delayResponse: RequestInterceptor = (config, forwardRequest) =>
    forwardRequest(config).finally(() => release);
  return { delayResponse, releaseResponses };
}

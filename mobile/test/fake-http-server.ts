import { HttpError } from '@daybyday/core/test/in-memory-server';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface HttpRequest {
  /** The method and path, such as `GET /trips`. */
  route: string;
  params: Record<string, string>;
  query: InternalAxiosRequestConfig['params'];
  body: InternalAxiosRequestConfig['data'];
  accessToken: string | undefined;
}

interface Route {
  pattern: RegExp;
  parameterNames: string[];
  handleRequest: (request: HttpRequest) => unknown;
}

export function createNetworkError(config?: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function getRoute(config: InternalAxiosRequestConfig) {
  return `${config.method?.toUpperCase()} ${config.url}`;
}

/** Settles as an axios adapter does. */
export async function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  text: string,
) {
  const response = { status, statusText: '', headers: {}, config, data: text };
  if (status >= 400) {
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  }
  return response;
}

/** Answers axios requests without a socket. Bodies pass through JSON, as they do on a network. */
export class FakeHttpServer {
  readonly requests: HttpRequest[] = [];
  private readonly routes: Route[] = [];

  readonly adapter: AxiosAdapter = async (config) => {
    try {
      const data = await this.dispatchRequest(config);
      return createResponse(config, data === undefined ? 204 : 200, JSON.stringify(data) ?? '');
    } catch (error) {
      if (error instanceof HttpError) {
        return createResponse(config, error.statusCode, JSON.stringify(error));
      }
      throw error;
    }
  };

  /** `route` is like `GET /trips/:id`. It replaces an earlier handler of the same route. */
  addPublicRoute(route: string, handleRequest: Route['handleRequest']) {
    this.routes.unshift({
      pattern: new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`),
      parameterNames: Array.from(route.matchAll(/:(\w+)/g), (match) => match[1]),
      handleRequest,
    });
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  private dispatchRequest(config: InternalAxiosRequestConfig) {
    const request: HttpRequest = {
      route: getRoute(config),
      params: {},
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    for (const { pattern, parameterNames, handleRequest } of this.routes) {
      const match = pattern.exec(request.route);
      if (match) {
        request.params = Object.fromEntries(
          parameterNames.map((name, index) => [name, match[index + 1]]),
        );
        return handleRequest(request);
      }
    }
    throw new HttpError(404, 'not_found');
  }
}

// Answers the generated client's requests from a table of routes, through an axios adapter.
import { AxiosError, type AxiosAdapter } from 'axios';

import { client } from '../../src/api/client.gen';

export const SERVER_URL = 'http://server.test';

export interface RecordedRequest {
  /** Method and path, such as `GET /home`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: unknown;
}

/** Keys are like `GET /home`. A value is the response body, or a function of the request. */
export type Routes = Record<string, object | ((request: RecordedRequest) => unknown)>;

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field: string | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {}
}

export function installFakeServer(routes: Routes) {
  const server = {
    routes,
    requests: [] as RecordedRequest[],
    /** False fails every request without a response. */
    isReachable: true,
    listRequests: (route: string) => server.requests.filter(request => request.route === route),
  };

  const adapter: AxiosAdapter = async config => {
    if (!server.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const url = new URL(config.url!);
    const request = {
      route: `${config.method!.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    server.requests.push(request);
    const handler = server.routes[request.route] ?? new ErrorResponse(404, 'not_found');
    const data = typeof handler === 'function' ? await handler(request) : handler;
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (data instanceof ErrorResponse) {
      throw new AxiosError(data.code, undefined, config, null, {
        ...response,
        status: data.status,
      });
    }
    return response;
  };
  client.setConfig({ baseURL: SERVER_URL, adapter });
  return server;
}

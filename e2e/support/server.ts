// HTTP access to the server under test: its API as any account, and its development endpoints.
import type { APIRequestContext } from '@playwright/test';

import { getPhoneNumber, type Login } from './personas';

/** Sunday 07:00 in Baghdad. */
export const START_TIME = '2027-01-10T07:00:00+03:00';

/** Each method returns the parsed body, and throws on a status other than 2xx. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly token?: string,
  ) {}

  get<Body>(path: string): Promise<Body> {
    return this.send('GET', path);
  }

  post<Body>(path: string, data: object = {}): Promise<Body> {
    return this.send('POST', path, data);
  }

  put<Body>(path: string, data: object): Promise<Body> {
    return this.send('PUT', path, data);
  }

  patch<Body>(path: string, data: object): Promise<Body> {
    return this.send('PATCH', path, data);
  }

  delete<Body>(path: string): Promise<Body> {
    return this.send('DELETE', path);
  }

  private async send<Body>(method: string, path: string, data?: object): Promise<Body> {
    const headers = this.token ? { Authorization: `Token ${this.token}` } : undefined;
    const response = await this.request.fetch(path, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    });
    const text = await response.text();
    return text ? JSON.parse(text) : (undefined as Body);
  }
}

interface RecordedPush {
  type: string;
  payload: Record<string, unknown>;
}

export class Server extends ApiClient {
  constructor(private readonly requestContext: APIRequestContext) {
    super(requestContext);
  }

  /** Replaces all data with `dataset`, seeded relative to `now`, and sets the clock to `now`. */
  async reset({ dataset = 'demo', now = START_TIME } = {}): Promise<void> {
    await this.post('/dev/reset', { dataset, now });
  }

  /** The clock keeps running from `now`, an ISO timestamp. */
  async setClock(now: string): Promise<void> {
    await this.post('/dev/clock', { now });
  }

  async runPeriodicTasks(): Promise<void> {
    await this.post('/dev/periodic-tasks');
  }

  /** Makes the SMS or push sender fail until the next reset. */
  async setFaults(faults: { sms?: boolean; push?: boolean }): Promise<void> {
    await this.post('/dev/faults', faults);
  }

  async getSmsCode(login: Login): Promise<string> {
    const phone = encodeURIComponent(getPhoneNumber(login));
    return (await this.get<{ code: string }>(`/dev/sms?phone=${phone}`)).code;
  }

  listPushes(login: Login): Promise<RecordedPush[]> {
    return this.get(`/dev/pushes?phone=${encodeURIComponent(getPhoneNumber(login))}`);
  }

  /** Returns a client of the API that is authenticated as `login`. */
  async signIn(login: Login): Promise<ApiClient> {
    const phone = getPhoneNumber(login);
    const { token } = await this.post<{ token: string }>('/dev/sessions', { phone });
    return new ApiClient(this.requestContext, token);
  }
}

import { createHash, randomBytes, randomUUID } from 'node:crypto';

export interface ApiResponse {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- seeds and tests read untyped JSON
  body: any;
}

/** Calls the API as one session. Seed data and tests use it, so both pass through the real routes. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        'Idempotency-Key': randomUUID(),
        ...(isForm ? {} : { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async call(method: string, path: string, body?: unknown): Promise<ApiResponse['body']> {
    const response = await this.request(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  /** Posts `fields` with a new id, and returns that id. */
  async create(path: string, fields: object): Promise<string> {
    const body = { id: randomUUID(), ...fields };
    await this.call('POST', path, body);
    return body.id;
  }
}

export function createPinHash(pin: string): string {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${createHash('sha256')
    .update(salt + pin)
    .digest('hex')}`;
}

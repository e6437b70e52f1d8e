import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { createResponseError, createUnreachableError, type ApiError } from './ApiError';
import { routes } from './generated/routes';
import type { OperationId, RequestBody, RequestParams, RequestQuery, ResponseBody } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface RequestOptions<TId extends OperationId> {
  params?: RequestParams<TId>;
  query?: RequestQuery<TId>;
  body?: RequestBody<TId> | FormData;
  idempotencyKey?: string;
  /** For uploads and downloads: a longer timeout, progress callbacks, a response that is not JSON. */
  transfer?: Pick<
    AxiosRequestConfig,
    'timeout' | 'onUploadProgress' | 'onDownloadProgress' | 'responseType' | 'signal'
  >;
}

export interface ApiClient {
  call<TId extends OperationId>(operationId: TId, options?: RequestOptions<TId>): Promise<ResponseBody<TId>>;
  /** The exact bytes of a file. Decoding it as text would drop a byte order mark. */
  download<TId extends OperationId>(
    operationId: TId,
    options?: RequestOptions<TId>,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** The address and headers of a GET, for a native module that downloads by itself. */
  getSource<TId extends OperationId>(
    operationId: TId,
    options?: RequestOptions<TId>,
  ): { uri: string; headers: Record<string, string> };
}

interface ClientOptions {
  baseUrl: string;
  token?: string;
  familyId?: string | null;
  onError?(error: ApiError): void;
}

function getPath(operationId: OperationId, params: Record<string, string | number> = {}): string {
  return routes[operationId].path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

/** An error body is JSON, also when the request expected text or bytes. */
function parseErrorBody({ data, config }: AxiosResponse): unknown {
  if (!config.responseType) return data;
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

/** A client is bound to one session and one family, so a request in flight never switches account. */
export function createApiClient({ baseUrl, token, familyId, onError }: ClientOptions): ApiClient {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(familyId && { 'Family-Id': familyId }),
  };
  const http = createAxios({ baseURL: baseUrl, headers, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function sendRequest<TId extends OperationId>(
    operationId: TId,
    { params, query, body, idempotencyKey, transfer }: RequestOptions<TId>,
  ): Promise<AxiosResponse> {
    const response = await http
      .request({
        method: routes[operationId].method,
        url: getPath(operationId, params),
        params: query,
        data: body,
        headers: { 'Idempotency-Key': idempotencyKey },
        ...transfer,
      })
      .catch((error: Error) => Promise.reject(createUnreachableError(`${operationId}: ${error.message}`)));
    if (response.status < 300) return response;

    const error = createResponseError(response.status, parseErrorBody(response));
    onError?.(error);
    throw error;
  }

  return {
    getSource: (operationId, { params, query } = {}) => ({
      uri: http.getUri({ url: getPath(operationId, params), params: query }),
      headers,
    }),

    async call(operationId, options = {}) {
      const { status, data } = await sendRequest(operationId, options);
      if (status !== 204 && !options.transfer?.responseType && typeof data !== 'object') {
        throw createUnreachableError(`${operationId}: the response is not JSON`);
      }
      return data;
    },

    async download(operationId, options = {}) {
      const transfer = { ...options.transfer, responseType: 'arraybuffer' } as const;
      const { data } = await sendRequest(operationId, { ...options, transfer });
      return new Uint8Array(data);
    },
  };
}

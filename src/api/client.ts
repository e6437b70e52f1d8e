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

/** A client is bound to one session and one family, so a request in flight never switches account. */
export function createApiClient({ baseUrl, token, familyId, onError }: ClientOptions): ApiClient {
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(familyId && { 'Family-Id': familyId }),
  };
  const http = createAxios({ baseURL: baseUrl, headers, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  return {
    getSource: (operationId, { params, query } = {}) => ({
      uri: http.getUri({ url: getPath(operationId, params), params: query }),
      headers,
    }),

    async call(operationId, { params, query, body, idempotencyKey, transfer } = {}) {
      const { status, data }: AxiosResponse = await http
        .request({
          method: routes[operationId].method,
          url: getPath(operationId, params),
          params: query,
          data: body,
          headers: { 'Idempotency-Key': idempotencyKey },
          ...transfer,
        })
        .catch((error: Error) => Promise.reject(createUnreachableError(`${operationId}: ${error.message}`)));

      if (status >= 300) {
        const error = createResponseError(status, data);
        onError?.(error);
        throw error;
      }
      if (status !== 204 && !transfer?.responseType && typeof data !== 'object') {
        throw createUnreachableError(`${operationId}: the response is not JSON`);
      }
      return data;
    },
  };
}

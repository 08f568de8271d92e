import { API_HEADER, errorReplySchema, SECOND } from '@shared-recipe-shopping/core';
import {
  create as createAxios,
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';

export const OFFLINE_MESSAGE = "You're offline";

/** A request that did not succeed. The message is fit to show a person. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    /** The API's error code, or "offline" when the API did not answer. */
    readonly code: string,
    readonly status?: number,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get isTemporary() {
    return this.status === undefined || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export const offlineFailure = () => new RequestFailure(OFFLINE_MESSAGE, 'offline');

function failureOf({ data, status, headers }: AxiosResponse) {
  const error = errorReplySchema.safeParse(data).data?.error;
  if (!error) return offlineFailure();
  return new RequestFailure(
    error.message,
    error.code,
    status,
    Number(headers['retry-after']) * SECOND || undefined,
  );
}

export type ApiClient = <Reply>(request: AxiosRequestConfig) => Promise<AxiosResponse<Reply>>;

interface Options extends Pick<CreateAxiosDefaults, 'adapter'> {
  origin: string;
  token?: string;
  onSessionEnded?(): void;
}

/** Resolves only for the API's own 2xx and 304 replies, and rejects only with a RequestFailure. */
export function createApiClient({ origin, token, adapter, onSessionEnded }: Options): ApiClient {
  const http = createAxios({
    baseURL: `${origin}/api`,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    timeout: 12 * SECOND,
    validateStatus: null,
    // A body that was cut short must fail, not arrive as text.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    ...(adapter && { adapter }),
  });

  return async (request) => {
    const response = await http.request(request).catch(() => undefined);
    if (!response?.headers[API_HEADER]) throw offlineFailure();
    if (response.status < 400) return response;
    const failure = failureOf(response);
    if (failure.status === 401) onSessionEnded?.();
    throw failure;
  };
}

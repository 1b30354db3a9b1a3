import {
  AxiosError,
  CanceledError,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from 'axios';
import { z } from 'zod';

import { client } from '../api/client.gen';
import { acquireQueueSlot, releaseQueueSlot } from './requestQueue';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

interface ApiErrorDetails {
  code: string;
  message?: string;
  status?: number;
  fields?: Record<string, string> | null;
}

/** Every failed request rejects with this. `message` is technical and not for the screen. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's code, or `network_unreachable`, `timeout` or `unexpected_response`. */
  readonly code: string;
  /** Undefined when no response arrived. */
  readonly status?: number;
  /** The problem with each invalid request field, by field name. */
  readonly fields: Record<string, string>;

  constructor({ code, message = code, status, fields }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
  }
}

function convertToApiError({ code, message, response }: AxiosError): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError({ code: isTimeout ? 'timeout' : 'network_unreachable', message });
  }
  // A proxy in front of the server answers in a format of its own.
  const body = errorBodySchema.safeParse(response.data).data;
  return new ApiError({ code: 'unexpected_response', message, ...body, status: response.status });
}

export interface AccessTokenSource {
  readonly accessToken: string;
  refresh: (rejectedToken: string) => Promise<void>;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Marks the repetition of a request after a token refresh. */
    isRetry?: boolean;
  }
}

let currentSource: AccessTokenSource | null = null;
const credentialsByRequest = new WeakMap<
  InternalAxiosRequestConfig,
  { source: AccessTokenSource; accessToken: string }
>();

/** Sets whose token requests carry; null is a guest. */
export function setAccessTokenSource(source: AccessTokenSource | null): void {
  currentSource = source;
}

function addAccessToken(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (currentSource && !request.url?.includes('/auth/')) {
    const { accessToken } = currentSource;
    credentialsByRequest.set(request, { source: currentSource, accessToken });
    request.headers.Authorization = `Bearer ${accessToken}`;
  }
  return request;
}

/** Keeps one user's request from being answered or repeated after that user has signed out. */
function cancelIfSignedOut(request: InternalAxiosRequestConfig): void {
  const source = credentialsByRequest.get(request)?.source;
  if (source && source !== currentSource) {
    throw new CanceledError('The session of this request has ended');
  }
}

async function handleFailure(error: unknown): Promise<unknown> {
  if (!isAxiosError(error) || isCancel(error)) {
    throw error;
  }
  const { config: request, response }: AxiosError = error;
  const credentials = request && credentialsByRequest.get(request);
  if (response?.status !== 401 || !credentials || request.isRetry) {
    throw convertToApiError(error);
  }
  cancelIfSignedOut(request);
  await credentials.source.refresh(credentials.accessToken);
  cancelIfSignedOut(request);
  return client.instance.request({ ...request, isRetry: true });
}

client.instance.interceptors.request.use(addAccessToken);
// Request interceptors run in reverse order, so a queued request gets the token that is then current.
client.instance.interceptors.request.use((request) =>
  acquireQueueSlot(request, client.getConfig().baseURL),
);
client.instance.interceptors.response.use(
  (response) => {
    releaseQueueSlot(response.config);
    cancelIfSignedOut(response.config);
    return response;
  },
  (error: AxiosError) => handleFailure(error).finally(() => releaseQueueSlot(error.config)),
);

export function configureHttpClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/+$/, ''), timeout: REQUEST_TIMEOUT_MS });
}

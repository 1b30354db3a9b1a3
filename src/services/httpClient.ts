import { AxiosError, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { client } from '../api/client.gen';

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

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  throw isAxiosError(error) && !isCancel(error) ? convertToApiError(error) : error;
});

export function configureHttpClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/+$/, ''), timeout: REQUEST_TIMEOUT_MS });
}

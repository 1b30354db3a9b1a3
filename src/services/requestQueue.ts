import type { InternalAxiosRequestConfig } from 'axios';

/**
 * What a launch requests besides Home's feed and highlights. These are sent one at a time, so
 * that those two never wait and at most three requests are in flight.
 */
const QUEUED_REQUESTS = new Set([
  'get /me',
  'get /me/provider',
  'get /me/saved-activity-ids',
  'get /me/booking-overview',
  'get /me/review-prompts',
  'get /me/waitlist',
  'get /bookings',
  'get /conversations/unread-total',
  'get /ideas',
  'post /me/device-tokens',
]);

let lastCompletion = Promise.resolve();
const releaseByRequest = new WeakMap<InternalAxiosRequestConfig, () => void>();

/** Resolves when `request` may be sent. Its retry after a token refresh keeps the same slot. */
export async function acquireQueueSlot(
  request: InternalAxiosRequestConfig,
  apiUrl = '',
): Promise<InternalAxiosRequestConfig> {
  const path = request.url?.replace(apiUrl, '').split('?')[0];
  if (QUEUED_REQUESTS.has(`${request.method} ${path}`) && !request.isRetry) {
    const previousCompletion = lastCompletion;
    lastCompletion = new Promise((resolve) => releaseByRequest.set(request, resolve));
    await previousCompletion;
  }
  return request;
}

export function releaseQueueSlot(request: InternalAxiosRequestConfig | undefined): void {
  if (request) {
    releaseByRequest.get(request)?.();
  }
}

import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL_PREFIX = 'puddlehop://links/bookings';

/**
 * Resolves when the browser closes. Its result is discarded, because Android can report `dismiss`
 * after an approval: only the server knows whether the payer approved.
 */
export async function openPaymentBrowser(approvalUrl: string): Promise<void> {
  await openAuthSessionAsync(approvalUrl, RETURN_URL_PREFIX);
}

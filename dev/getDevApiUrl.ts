/** The development API runs on the computer that serves the bundle. */
export function getDevApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
}

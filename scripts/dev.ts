// Starts the API, the phone bundler and the browser preview, and stops all three when one exits.
import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';

const { PORT = '8000', PHONE_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

console.log(`
  Phone    exp://${getLanAddress()}:${PHONE_PORT} (Expo Go, on the same network)
  Preview  http://localhost:${PREVIEW_PORT}
  API      http://localhost:${PORT}/docs
`);

// The repository's tsconfig.json covers both Expo roots, so Expo must not generate their own.
const expoEnvironment = { EXPO_PUBLIC_API_PORT: PORT, EXPO_NO_TYPESCRIPT_SETUP: '1' };
const { result } = concurrently(
  [
    { command: 'scripts/venv python -m dev', env: { PORT } },
    { command: `expo start dev/phone --go --port ${PHONE_PORT}`, env: expoEnvironment },
    // Prefixed output is not a terminal, so only the phone bundler shows a QR code and takes keys.
    {
      command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
      name: 'preview',
      raw: false,
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));

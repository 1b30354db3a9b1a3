import { registerApp } from './src/registerApp';
import { createCrashReporter } from './src/services/createCrashReporter';
import { createNativeServices } from './src/services/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the API address when the app is built');
}

registerApp({ reportError: createCrashReporter(), ...createNativeServices(apiUrl) });

import { registerRootComponent } from 'expo';

import App from '../App';
import { configureHttpClient } from './services/httpClient';
import type { Services } from './services/types';

export function registerApp(services: Services): void {
  configureHttpClient(services.apiUrl);
  registerRootComponent(() => <App services={services} />);
}

import { registerApp } from '../../src/registerApp';
import { openWebSocket } from '../../src/services/socket/openWebSocket';
import { getDevApiUrl } from '../getDevApiUrl';
import { adaptBrowser } from './adaptBrowser';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPush, shareInBrowser, subscribeToBrowserLinks } from './browserDevice';
import { browserTokenStore } from './browserTokenStore';
import { SchematicMapView } from './map/SchematicMapView';

adaptBrowser();
registerApp({
  apiUrl: window.puddlehopApiUrl ?? getDevApiUrl(window.location.hostname),
  tokenStore: browserTokenStore,
  appleSignIn: null,
  MapView: SchematicMapView,
  DatePicker: BrowserDatePicker,
  createJpegPart: async (uri) => (await fetch(uri)).blob(),
  push: createBrowserPush(),
  openSocket: openWebSocket,
  subscribeToLinks: subscribeToBrowserLinks,
  shareLink: shareInBrowser,
  // As an uncaught error, it also fails an end-to-end test.
  reportError: (error) => window.reportError(error),
});

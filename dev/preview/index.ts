import { maybeCompleteAuthSession } from 'expo-web-browser';

import { registerApp } from '../../src/registerApp';
import { openWebSocket } from '../../src/services/socket/openWebSocket';
import type { Services } from '../../src/services/types';
import { getDevApiUrl } from '../getDevApiUrl';
import { adaptBrowser } from './adaptBrowser';
import { browserContacts } from './browserContacts';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPush, shareInBrowser, subscribeToBrowserLinks } from './browserDevice';
import { browserTokenStore } from './browserTokenStore';
import { SchematicMapView } from './map/SchematicMapView';

const services: Services = {
  apiUrl: window.puddlehopApiUrl ?? getDevApiUrl(window.location.hostname),
  tokenStore: browserTokenStore,
  appleSignIn: null,
  MapView: SchematicMapView,
  DatePicker: BrowserDatePicker,
  createJpegPart: async (uri) => (await fetch(uri)).blob(),
  contacts: browserContacts,
  push: createBrowserPush(),
  openSocket: openWebSocket,
  subscribeToLinks: subscribeToBrowserLinks,
  shareLink: shareInBrowser,
  addCalendarEvent: async ({ title }) =>
    window.alert(`On a phone, this adds “${title}” to the calendar.`),
  // As an uncaught error, it also fails an end-to-end test.
  reportError: (error) => window.reportError(error),
};

// In the payment popup, this hands the return link to the opener, which closes the popup.
const isPaymentPopup =
  Boolean(window.opener) &&
  maybeCompleteAuthSession({ skipRedirectCheck: true }).type === 'success';

if (!isPaymentPopup) {
  adaptBrowser();
  registerApp(services);
}

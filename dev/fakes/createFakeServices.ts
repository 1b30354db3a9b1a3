import type { Services } from '../../src/services/types';
import { createFakeContacts } from './createFakeContacts';
import { createFakePush } from './createFakePush';
import { createFakeTokenStore } from './createFakeTokenStore';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';
import { FakeSocketServer } from './FakeSocketServer';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://api.test',
    tokenStore: createFakeTokenStore(),
    appleSignIn: null,
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    createJpegPart: async (uri) => new Blob([uri]),
    contacts: createFakeContacts(),
    push: createFakePush(),
    openSocket: new FakeSocketServer().openSocket,
    subscribeToLinks: () => () => undefined,
    shareLink: async () => undefined,
    addCalendarEvent: async () => undefined,
    reportError: console.error,
    ...overrides,
  };
}
